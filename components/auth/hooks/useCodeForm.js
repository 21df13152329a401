import { codeSchema, passwordSchema, signupSchema } from '@zafral/domain/accounts/schemas.js';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import { verifyCode } from '../../../services/api/accountApi.js';
import { useDraftForm } from '../../forms/index.js';
import { useAuthFlow } from './useAuthFlow.js';

export function useCodeForm({ email, purpose }) {
  const flow = useAuthFlow();
  const [isDecliningInvite, setIsDecliningInvite] = useState(false);
  const { name, password, organizationName = '' } = flow.typedValues.email === email ? flow.typedValues : {};
  // A reload forgets the password that was typed at sign-up.
  const needsPassword = purpose === 'reset' || (purpose === 'invite' && !password);

  const schema = useMemo(
    () =>
      z.object({
        code: codeSchema,
        ...(needsPassword && { password: passwordSchema }),
        ...(isDecliningInvite && { organizationName: signupSchema.shape.organizationName }),
      }),
    [needsPassword, isDecliningInvite],
  );

  const form = useDraftForm({
    schema,
    defaultValues: { code: '', password: '', organizationName },
    async onSubmit(values) {
      const body = { email, name, password, declineInvite: isDecliningInvite, ...values };
      await flow.startSession(await verifyCode(flow.httpClient, body));
    },
  });

  return { form, needsPassword, isDecliningInvite, setIsDecliningInvite };
}
