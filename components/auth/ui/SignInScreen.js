import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../forms/index.js';
import { Banner, Button, Column, Divider, Row, Text } from '../../ui/index.js';
import { useSignInForm } from '../hooks/useSignInForm.js';
import { AuthScreen } from './AuthScreen.js';
import { EmailInput, PasswordInput } from './inputs.js';

export function SignInScreen() {
  const { t } = useTranslation('auth', { keyPrefix: 'signIn' });
  const { form, hasExpired, openScreen } = useSignInForm();
  return (
    <AuthScreen form={form} title={t('title')} subtitle={t('subtitle')}>
      {hasExpired && <Banner tone="warning" title={t('expiredTitle')} message={t('expiredMessage')} />}
      <EmailInput onSubmitEditing={form.submit} />
      <PasswordInput onSubmitEditing={form.submit} />
      <Column gap="sm">
        <SubmitButton form={form} label={t('submit')} />
        <Button
          variant="secondary"
          icon="email-fast-outline"
          label={t('useCode')}
          onPress={() => openScreen('/code')}
        />
        <Button variant="ghost" label={t('resetPassword')} onPress={() => openScreen('/reset-password')} />
        <Divider />
        <Row wrap justify="center" gap={0}>
          <Text color="muted">{t('signUpPrompt')}</Text>
          <Button variant="ghost" label={t('signUp')} onPress={() => openScreen('/sign-up')} />
        </Row>
      </Column>
    </AuthScreen>
  );
}
