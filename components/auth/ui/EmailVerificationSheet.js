import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../forms/index.js';
import { Button, Column, Text } from '../../ui/index.js';
import { useEmailVerification } from '../hooks/useEmailVerification.js';
import { CodeInput, EmailInput } from './inputs.js';
import { ResendCodeButton } from './ResendCodeButton.js';

export function EmailVerificationSheet({ submitLabel, onVerified, onClose }) {
  const { t } = useTranslation('auth');
  const { addressForm, codeForm, codeRecipient, editAddress } = useEmailVerification({ onVerified });
  const sheetProps = { title: t('verification.title'), needsNetwork: true, onClose };

  if (!codeRecipient) {
    return (
      <FormSheet {...sheetProps} form={addressForm} submitLabel={t('codeRequest.submit')}>
        <Text>{t('verification.reason')}</Text>
        <EmailInput
          label={t('verification.address')}
          hint={t('verification.addressHint')}
          onSubmitEditing={addressForm.submit}
        />
      </FormSheet>
    );
  }
  return (
    <FormSheet {...sheetProps} form={codeForm} submitLabel={submitLabel ?? t('verification.submit')}>
      <Text>{t('code.sentTo', { email: codeRecipient })}</Text>
      <CodeInput hint={t('code.hint')} onSubmitEditing={codeForm.submit} />
      <Column gap={0}>
        <ResendCodeButton email={codeRecipient} />
        <Button variant="ghost" label={t('verification.editAddress')} onPress={editAddress} />
      </Column>
    </FormSheet>
  );
}
