import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';
import { goBack } from '../../ui/index.js';

export function usePlotForm({ farm, plot }) {
  const { t } = useTranslation('farms');
  const store = useRecordStore();
  return useDraftForm({
    draftKey: plot ? `plot:${plot.id}` : `plot:new:${farm.id}`,
    schema: RECORD_TYPES.plot.schema,
    record: plot,
    defaultValues: { farmId: farm.id, name: plot?.name ?? '', code: plot?.code ?? '' },
    onSubmit: (values, { openedRecord }) =>
      store.save([openedRecord ? updateRecord('plot', openedRecord, values) : createRecord('plot', values)]),
    getSuccessMessage: () => t('plotForm.saved'),
    onSaved([savedPlot]) {
      if (plot) goBack(`/plots/${plot.id}`);
      else router.replace(`/plots/${savedPlot.id}`);
    },
  });
}
