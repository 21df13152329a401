import { pickWritableValues, updateRecord } from '@zafral/domain/mutations/changes.js';
import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { useSession } from '../../../services/auth/hooks.js';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';

export function useOrganizationForm({ onSaved }) {
  const { organization } = useSession();
  const store = useRecordStore();
  return useDraftForm({
    schema: getRecordType('organization').schema,
    record: organization,
    defaultValues: pickWritableValues('organization', organization),
    onSubmit: (values, { openedRecord }) => store.save([updateRecord('organization', openedRecord, values)]),
    onSaved,
  });
}
