import {
  deliveryFormSchema,
  isNetWeightUnusual,
  SAVE_TIME,
  USUAL_LOAD_TONNES,
} from '@zafral/domain/harvest/deliveryEntry.js';
import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { toTonnes } from '@zafral/domain/weights.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecordStore } from '../../../services/records/hooks.js';
import { SUBMIT_CANCELLED, useDeleteRecord, useDraftForm } from '../../forms/index.js';
import { useConfirm } from '../../ui/index.js';

function useDeliveryForm({ buildChange, onSaved, ...formOptions }) {
  const { t } = useTranslation('harvest');
  const { formatQuantity, formatTonnes } = useFormat();
  const store = useRecordStore();
  const confirm = useConfirm();

  const confirmUnit = (netKg) =>
    confirm({
      title: t('unit.title'),
      message: t('unit.message', { weight: formatQuantity(netKg, 'kg'), ...USUAL_LOAD_TONNES }),
      confirmLabel: t('unit.confirm', { weight: formatQuantity(netKg, 'kg') }),
      cancelLabel: t('unit.cancel'),
    });

  return useDraftForm({
    ...formOptions,
    schema: deliveryFormSchema,
    async onSubmit(values, { openedRecord }) {
      const netKg = values.grossKg - values.tareKg;
      const needsConfirmation = isNetWeightUnusual(netKg) && netKg !== openedRecord?.netKg;
      if (needsConfirmation && !(await confirmUnit(netKg))) return SUBMIT_CANCELLED;
      return store.save([buildChange(values, openedRecord)]);
    },
    getSuccessMessage: ([delivery]) =>
      t('delivery.saved', { ticket: delivery.ticket, tonnes: formatTonnes(toTonnes(delivery.netKg)) }),
    onSaved: ([delivery], { intent }) => onSaved(delivery, intent),
  });
}

export function useNewDeliveryForm({ front, draftKey, proposedValues, onSaved }) {
  const { clock, generateId } = useDevice();
  const [deliveryId] = useState(() => generateId());
  const form = useDeliveryForm({
    draftKey,
    onSaved,
    defaultValues: { truck: '', grossKg: null, tareKg: null, date: SAVE_TIME, isPartialCut: false, ...proposedValues },
    buildChange: ({ date = new Date(clock.now()).toISOString(), ...values }) =>
      createRecord('delivery', { ...values, id: deliveryId, frontId: front.id, date }),
  });
  return { form, deliveryId };
}

/** A delivery that is moved to a field outside `front` goes to that field's open front. */
export function useEditDeliveryForm({ delivery, front, onDone }) {
  const { t } = useTranslation('harvest');
  const store = useRecordStore();
  const confirmDeletion = useDeleteRecord();
  const { fieldId, ticket, truck, grossKg, tareKg, date, isPartialCut } = delivery;

  function findFrontId(newFieldId) {
    if (newFieldId === fieldId || front.fieldIds.includes(newFieldId)) return front.id;
    return store.getRecord('field', newFieldId)?.summary.openFronts[0]?.frontId;
  }

  const form = useDeliveryForm({
    draftKey: `delivery:${delivery.id}`,
    record: delivery,
    defaultValues: { fieldId, ticket, truck, grossKg, tareKg: tareKg || null, date, isPartialCut },
    buildChange: (values, openedRecord) =>
      updateRecord('delivery', openedRecord, { ...values, frontId: findFrontId(values.fieldId) }),
    onSaved: onDone,
  });

  async function deleteDelivery() {
    const isDeleted = await confirmDeletion('delivery', delivery.id, {
      title: t('delivery.deleteTitle', { ticket }),
      message: t('delivery.deleteMessage'),
      successMessage: t('delivery.deleted'),
    });
    if (!isDeleted) return;
    onDone();
    await form.discardDraft();
  }

  return { form, deleteDelivery };
}
