import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../forms/index.js';
import { Button, Column, Divider, Text } from '../../ui/index.js';
import { useAuthFlow } from '../hooks/useAuthFlow.js';
import { useCodeForm } from '../hooks/useCodeForm.js';
import { AuthScreen } from './AuthScreen.js';
import { CodeInput, OrganizationNameInput, PasswordInput } from './inputs.js';
import { ResendCodeButton } from './ResendCodeButton.js';

const PURPOSES = ['signIn', 'invite', 'confirm', 'reset'];

export function CodeScreen({ email, purpose: requestedPurpose }) {
  const { t } = useTranslation('auth', { keyPrefix: 'code' });
  const { signInHref } = useAuthFlow();
  const purpose = PURPOSES.includes(requestedPurpose) ? requestedPurpose : 'signIn';
  const { form, needsPassword, isDecliningInvite, setIsDecliningInvite } = useCodeForm({ email, purpose });
  // The response to a code request does not reveal whether the address is invited.
  const mayBeInvited = purpose === 'invite' || purpose === 'signIn';

  return (
    <AuthScreen form={form} title={t(`${purpose}.title`)} subtitle={t('sentTo', { email })} backHref={signInHref}>
      <CodeInput hint={t('hint')} onSubmitEditing={form.submit} />
      {needsPassword && <PasswordInput isNew label={t('newPassword')} onSubmitEditing={form.submit} />}
      {isDecliningInvite && <OrganizationNameInput onSubmitEditing={form.submit} />}
      <Column gap="sm">
        <SubmitButton form={form} label={t(isDecliningInvite ? 'createOrganization' : `${purpose}.submit`)} />
        <ResendCodeButton email={email} />
      </Column>
      {mayBeInvited && (
        <Column>
          <Divider />
          <Text variant="caption" color="muted" align="center">
            {t(isDecliningInvite ? 'declineNote' : `${purpose}.inviteNote`)}
          </Text>
          <Button
            variant="secondary"
            label={t(isDecliningInvite ? 'acceptInvite' : 'declineInvite')}
            onPress={() => setIsDecliningInvite(!isDecliningInvite)}
          />
        </Column>
      )}
    </AuthScreen>
  );
}
