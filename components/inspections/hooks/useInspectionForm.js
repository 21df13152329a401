import { getFreshFix } from '@zafral/domain/positions/fixes.js';
import { useCalendars } from 'expo-localization';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { useRecord, useRecordStore } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';
import { goBack } from '../../ui/index.js';
import { getDraftKey } from '../drafts.js';
import {
  applyCaption,
  createFormSchema,
  createFormValues,
  createInspectionChange,
  listSavedPhotoChanges,
} from '../formValues.js';
import { useFormPhotos } from './useFormPhotos.js';

/** Holds the latest fix in a ref, so that the form renders again only when the user enters another field. */
function useReportedLocation(clock) {
  const fixRef = useRef(null);
  const [currentFieldId, setCurrentFieldId] = useState(null);
  const reportLocation = useCallback((fix, field) => {
    fixRef.current = fix;
    setCurrentFieldId(field?.id ?? null);
  }, []);
  return { currentFieldId, reportLocation, getFix: () => getFreshFix(fixRef.current, clock.now()) };
}

/** The form that edits `inspection`, or else creates one for `fieldId` or for the field where the user stands. */
export function useInspectionForm({ inspection, savedPhotos, fieldId }) {
  const { t } = useTranslation('inspections');
  const { clock, generateId } = useDevice();
  const store = useRecordStore();
  const [{ timeZone: deviceTimeZone }] = useCalendars();
  const { currentFieldId, reportLocation, getFix } = useReportedLocation(clock);
  const draftKey = getDraftKey({ inspectionId: inspection?.id, fieldId });
  const schema = useMemo(() => createFormSchema(clock), [clock]);
  const [defaultValues] = useState(() => createFormValues({ inspection, fieldId, now: clock.now() }));

  const form = useDraftForm({
    draftKey,
    schema,
    defaultValues,
    record: inspection,
    async onSubmit(values, { openedRecord }) {
      const id = openedRecord?.id ?? generateId();
      const { newPhotos, ...photoEdits } = form.getValues();
      const photos = newPhotos.map((photo) => ({ ...applyCaption(photo, photoEdits.captions), inspectionId: id }));
      const change = createInspectionChange(values, { id, openedRecord, fix: getFix() });
      await store.save([change, ...listSavedPhotoChanges(savedPhotos, photoEdits)], { photos });
      return values;
    },
    getSuccessMessage: () => t('form.saved'),
    onSaved: (values) => goBack(inspection ? `/inspections/${inspection.id}` : `/fields/${values.fieldId}`),
  });

  // An untouched form follows the GPS and leaves no draft. The first entry pins the field, so walking on keeps it.
  const { getValues, setValue, watch } = form;
  const pinField = useCallback(() => {
    if (currentFieldId && !getValues('fieldId')) setValue('fieldId', currentFieldId, { shouldValidate: true });
  }, [currentFieldId, getValues, setValue]);
  useEffect(() => watch((_values, { name }) => name && pinField()).unsubscribe, [watch, pinField]);

  const field = useRecord('field', useWatch({ control: form.control, name: 'fieldId' }) ?? currentFieldId);
  const timeZone = field?.timeZone ?? deviceTimeZone ?? 'UTC';
  const photoEditor = useFormPhotos({ form, draftKey, savedPhotos, timeZone, getFix });

  function submitForm() {
    pinField();
    return form.submit();
  }

  const isSubmitting = form.isSubmitting || photoEditor.capture.importCount > 0;
  return { form: { ...form, submit: submitForm, isSubmitting }, field, timeZone, photoEditor, reportLocation };
}
