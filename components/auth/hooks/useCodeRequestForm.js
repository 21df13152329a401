import { codeRequestSchema } from '@zafral/domain/accounts/schemas.js';
import { useDraftForm } from '../../forms/index.js';
import { useAuthFlow } from './useAuthFlow.js';
import { useCodeSender } from './useCodeSender.js';

export function useCodeRequestForm(purpose) {
  const flow = useAuthFlow();
  const sendCode = useCodeSender();
  return useDraftForm({
    schema: codeRequestSchema,
    defaultValues: { email: flow.typedValues.email ?? '' },
    async onSubmit({ email }) {
      await sendCode(email);
      flow.openCodeScreen(purpose, { email });
    },
  });
}
