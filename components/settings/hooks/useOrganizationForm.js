import { updateRecord } from '@zafral/domain/mutations/changes.js';
import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { useSession } from '../../../services/auth/hooks.js';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';

const organizationSchema = getRecordType('organization').schema.pick({ name: true, language: true });

export function useOrganizationForm({ onSaved }) {
  const { organization } = useSession();
  const store = useRecordStore();
  return useDraftForm({
    schema: organizationSchema,
    record: organization,
    defaultValues: { name: organization.name, language: organization.language },
    onSubmit: (values, { openedRecord }) => store.save([updateRecord('organization', openedRecord, values)]),
    onSaved,
  });
}
