import { FINDING_LISTS } from '@zafral/domain/inspections/findingLists.js';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../services/time/hooks.js';
import { FieldPicker } from '../../fieldPicker/index.js';
import { bindInput, FormDateInput, FormScreen, FormTextField } from '../../forms/index.js';
import { PhotoEditor } from '../../photos/ui/PhotoEditor.js';
import { Card, Column, Section } from '../../ui/index.js';
import { useInspectionForm } from '../hooks/useInspectionForm.js';
import { useRecentInspections } from '../hooks/useRecentInspections.js';
import { CandelillaSection } from './CandelillaSection.js';
import { FindingsSection } from './FindingsSection.js';
import { GpsStatus } from './GpsStatus.js';
import { SectionCard } from './SectionCard.js';
import { WaterStressSection } from './WaterStressSection.js';

/** Shows `suggestedId` until the form holds a field of its own. */
function SuggestedFieldPicker({ value, suggestedId, error, ...pickerProps }) {
  return (
    <FieldPicker value={value ?? suggestedId} error={!value && suggestedId ? undefined : error} {...pickerProps} />
  );
}

const FormSuggestedFieldPicker = bindInput(SuggestedFieldPicker);

function FindingsSections() {
  const recentInspections = useRecentInspections();
  return Object.keys(FINDING_LISTS).map((listProperty) => (
    <FindingsSection key={listProperty} listProperty={listProperty} recentInspections={recentInspections} />
  ));
}

export function InspectionForm({ inspection, savedPhotos = [], fieldId, backHref }) {
  const { t } = useTranslation('inspections');
  const { form, field, timeZone, photoEditor, reportLocation } = useInspectionForm({
    inspection,
    savedPhotos,
    fieldId,
  });
  const today = useToday(timeZone);

  return (
    <FormScreen form={form} title={t(inspection ? 'form.editTitle' : 'form.newTitle')} backHref={backHref}>
      <Column gap="sm">
        <FormSuggestedFieldPicker name="fieldId" suggestedId={field?.id} farmId={inspection?.farmId} />
        <GpsStatus field={field} isEditing={Boolean(inspection)} onLocation={reportLocation} />
      </Column>
      <Section title={t('form.findings')} description={inspection ? undefined : t('form.findingsHint')}>
        <CandelillaSection />
        <WaterStressSection />
        <FindingsSections />
      </Section>
      <SectionCard section="photos">
        <PhotoEditor {...photoEditor} />
      </SectionCard>
      <Card>
        <Column gap="lg">
          <FormTextField multiline optional name="notes" label={t('sections.notes')} />
          <FormDateInput mode="datetime" name="at" label={t('form.date')} timeZone={timeZone} max={today} />
        </Column>
      </Card>
    </FormScreen>
  );
}
