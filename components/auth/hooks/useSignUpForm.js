import { signupSchema } from '@zafral/domain/accounts/schemas.js';
import { postSignUp } from '../../../services/api/accountApi.js';
import { usePreferences } from '../../../services/preferences/hooks.js';
import { useDraftForm } from '../../forms/index.js';
import { useAuthFlow } from './useAuthFlow.js';

export function useSignUpForm() {
  const flow = useAuthFlow();
  const { language } = usePreferences();
  return useDraftForm({
    schema: signupSchema,
    defaultValues: { name: '', organizationName: '', email: flow.typedValues.email ?? '', password: '' },
    async onSubmit(values) {
      const response = await postSignUp(flow.httpClient, { ...values, language });
      await flow.continueFlow(response, 'invite', values);
    },
  });
}
