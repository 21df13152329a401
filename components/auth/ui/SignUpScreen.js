import { useTranslation } from 'react-i18next';
import { FormTextField, SubmitButton } from '../../forms/index.js';
import { Button, Column } from '../../ui/index.js';
import { useAuthFlow } from '../hooks/useAuthFlow.js';
import { useSignUpForm } from '../hooks/useSignUpForm.js';
import { AuthScreen } from './AuthScreen.js';
import { EmailInput, OrganizationNameInput, PasswordInput } from './inputs.js';

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const { signInHref, openScreen } = useAuthFlow();
  const form = useSignUpForm();
  return (
    <AuthScreen form={form} title={t('signUp.title')} subtitle={t('signUp.subtitle')} backHref={signInHref}>
      <FormTextField
        name="name"
        label={t('name')}
        icon="account-outline"
        optional
        autoComplete="name"
        autoCapitalize="words"
      />
      <OrganizationNameInput />
      <EmailInput />
      <PasswordInput isNew onSubmitEditing={form.submit} />
      <Column gap="sm">
        <SubmitButton form={form} label={t('signUp.submit')} />
        <Button
          variant="ghost"
          label={t('signUp.join')}
          onPress={() => openScreen('/code', { email: form.getValues('email') })}
        />
      </Column>
    </AuthScreen>
  );
}
