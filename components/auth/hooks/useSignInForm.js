import { loginSchema } from '@zafral/domain/accounts/schemas.js';
import { postLogin } from '../../../services/api/accountApi.js';
import { useSessionState } from '../../../services/auth/hooks.js';
import { useDraftForm } from '../../forms/index.js';
import { useAuthFlow } from './useAuthFlow.js';

export function useSignInForm() {
  const flow = useAuthFlow();
  const { endedSession } = useSessionState();
  const hasExpired = endedSession?.reason === 'unauthorized';

  const form = useDraftForm({
    schema: loginSchema,
    defaultValues: { email: hasExpired ? endedSession.email : '', password: '' },
    onSubmit: async (values) => flow.continueFlow(await postLogin(flow.httpClient, values), 'confirm', values),
  });

  return { form, hasExpired, openScreen: (pathname) => flow.openScreen(pathname, { email: form.getValues('email') }) };
}
