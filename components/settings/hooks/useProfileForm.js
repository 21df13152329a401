import { optionalNameSchema } from '@zafral/domain/records/schemaParts.js';
import { z } from 'zod';
import { updateAccount } from '../../../services/api/accountApi.js';
import { useSession, useSessionManager } from '../../../services/auth/hooks.js';
import { useSyncEngine } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';

const profileSchema = z.object({ name: optionalNameSchema });

export function useProfileForm({ onSaved }) {
  const { member, httpClient } = useSession();
  const { saveAccount } = useSessionManager();
  const syncEngine = useSyncEngine();
  return useDraftForm({
    schema: profileSchema,
    defaultValues: { name: member.name },
    async onSubmit(values) {
      await saveAccount(await updateAccount(httpClient, values));
      syncEngine.syncNow();
    },
    onSaved,
  });
}
