import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../forms/index.js';
import { useAuthFlow } from '../hooks/useAuthFlow.js';
import { useCodeRequestForm } from '../hooks/useCodeRequestForm.js';
import { AuthScreen } from './AuthScreen.js';
import { EmailInput } from './inputs.js';

/** `purpose` is 'signIn' or 'reset'. */
export function CodeRequestScreen({ purpose }) {
  const { t } = useTranslation('auth', { keyPrefix: 'codeRequest' });
  const { signInHref } = useAuthFlow();
  const form = useCodeRequestForm(purpose);
  return (
    <AuthScreen form={form} title={t(`${purpose}.title`)} subtitle={t(`${purpose}.subtitle`)} backHref={signInHref}>
      <EmailInput enterKeyHint="send" onSubmitEditing={form.submit} />
      <SubmitButton form={form} label={t('submit')} />
    </AuthScreen>
  );
}
