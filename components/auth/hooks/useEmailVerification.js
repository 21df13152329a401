import { codeRequestSchema, codeSchema } from '@zafral/domain/accounts/schemas.js';
import { useState } from 'react';
import { z } from 'zod';
import { updateAccount, verifyCode } from '../../../services/api/accountApi.js';
import { useSession, useSessionManager } from '../../../services/auth/hooks.js';
import { useSyncEngine } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';
import { useCodeSender } from './useCodeSender.js';

const codeFormSchema = z.object({ code: codeSchema });

/** Verifies the signed-in member's address: `addressForm` confirms or corrects it, then `codeForm` takes the code. */
export function useEmailVerification({ onVerified }) {
  const { member, httpClient } = useSession();
  const sessionManager = useSessionManager();
  const syncEngine = useSyncEngine();
  const sendCode = useCodeSender();
  const [codeRecipient, setCodeRecipient] = useState(null);

  const addressForm = useDraftForm({
    schema: codeRequestSchema,
    defaultValues: { email: member.email },
    async onSubmit({ email }) {
      // The synced member record lags behind a correction; the stored account does not.
      if (email !== sessionManager.state.getState().account.member.email) {
        await sessionManager.saveAccount(await updateAccount(httpClient, { email }));
        syncEngine.syncNow();
      }
      await sendCode(email);
      setCodeRecipient(email);
    },
  });

  const codeForm = useDraftForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      // The request carries the member's token, so the server keeps their other sessions.
      const session = await verifyCode(httpClient, { email: codeRecipient, code });
      await sessionManager.startSession(session);
    },
    onSaved: onVerified,
  });

  return { addressForm, codeForm, codeRecipient, editAddress: () => setCodeRecipient(null) };
}
