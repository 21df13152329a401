import { invitationSchema } from '@zafral/domain/accounts/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inviteMember } from '../../../services/api/memberApi.js';
import { useHttpClient } from '../../../services/auth/hooks.js';
import { useSyncEngine } from '../../../services/records/hooks.js';
import { SUBMIT_CANCELLED, useDraftForm } from '../../forms/index.js';

/** When the server asks for the owner's address to be verified, the invitation waits and is sent afterwards. */
export function useInviteForm({ onInvited }) {
  const { t } = useTranslation('settings');
  const httpClient = useHttpClient();
  const syncEngine = useSyncEngine();
  const [isVerifying, setIsVerifying] = useState(false);

  function handleRefusal(error) {
    if (error.code !== 'email_not_verified') throw error;
    setIsVerifying(true);
    return SUBMIT_CANCELLED;
  }

  const form = useDraftForm({
    schema: invitationSchema,
    defaultValues: { email: '', role: 'technician' },
    onSubmit: (values) => inviteMember(httpClient, values).catch(handleRefusal),
    getSuccessMessage: ({ email }) => t('invite.sent', { email }),
    onSaved() {
      syncEngine.syncNow();
      onInvited();
    },
  });

  function finishVerification() {
    setIsVerifying(false);
    return form.submit();
  }

  return { form, isVerifying, finishVerification, cancelVerification: () => setIsVerifying(false) };
}
