import { exceedsOneDay } from '@zafral/domain/machinery/machineForms.js';
import { getLogHours } from '@zafral/domain/machinery/machineUse.js';
import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { checkWorkDate } from '@zafral/domain/tasks/progress.js';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../services/records/hooks.js';
import { SUBMIT_CANCELLED, useDeleteRecord, useDraftForm } from '../../forms/index.js';
import { goBack, useConfirm } from '../../ui/index.js';

/** Edits `log`, or creates one when it is absent. */
export function useLogForm({ log, draftKey, defaultValues, today, backHref }) {
  const { t } = useTranslation('resources');
  const store = useRecordStore();
  const confirm = useConfirm();
  const confirmDeletion = useDeleteRecord();
  const getHourMeter = (machineId) => store.getRecord('machine', machineId)?.hourMeter ?? null;

  function confirmDuration(values) {
    const hours = getLogHours(values);
    // A new log that starts below the hour meter is refused by the save, with the more useful message.
    const needsConfirmation = log ? hours !== getLogHours(log) : values.startHours >= getHourMeter(values.machineId);
    if (!exceedsOneDay(values) || !needsConfirmation) return true;
    return confirm({
      title: t('log.longTitle', { hours }),
      message: t('log.longMessage'),
      confirmLabel: t('log.longConfirm'),
      cancelLabel: t('log.longCancel'),
    });
  }

  const form = useDraftForm({
    draftKey,
    schema: RECORD_TYPES.machineLog.schema,
    defaultValues,
    record: log,
    async onSubmit(values, { openedRecord }) {
      if (values.date !== log?.date) checkWorkDate(values.date, today, 'date');
      if (!(await confirmDuration(values))) return SUBMIT_CANCELLED;
      return store.save([log ? updateRecord('machineLog', openedRecord, values) : createRecord('machineLog', values)]);
    },
    getSuccessMessage: ([savedLog]) => t('log.saved', { hourMeter: getHourMeter(savedLog.machineId) }),
    onSaved: () => goBack(backHref),
  });

  function resetStartHours(machineId) {
    form.setValue('startHours', getHourMeter(machineId));
    form.clearErrors('startHours');
  }

  async function requestDeletion() {
    const isDeleted = await confirmDeletion('machineLog', log.id, {
      title: t('log.deleteTitle'),
      message: t('log.deleteMessage'),
      successMessage: t('log.deleted'),
    });
    if (!isDeleted) return;
    goBack(backHref);
    await form.discardDraft();
  }

  return { form, resetStartHours, requestDeletion };
}
