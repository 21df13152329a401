import { useTranslation } from 'react-i18next';
import { EmailVerificationSheet } from '../../auth/ui/EmailVerificationSheet.js';
import { EmailInput } from '../../auth/ui/inputs.js';
import { FormSheet } from '../../forms/index.js';
import { useInviteForm } from '../hooks/useInviteForm.js';
import { FormRoleInput } from './RoleInput.js';

export function InviteSheet({ onClose }) {
  const { t } = useTranslation('settings', { keyPrefix: 'invite' });
  const { form, isVerifying, finishVerification, cancelVerification } = useInviteForm({ onInvited: onClose });

  if (isVerifying) {
    return (
      <EmailVerificationSheet
        submitLabel={t('verifyAndSubmit')}
        onVerified={finishVerification}
        onClose={cancelVerification}
      />
    );
  }
  return (
    <FormSheet form={form} title={t('title')} submitLabel={t('submit')} needsNetwork onClose={onClose}>
      <EmailInput label={t('email')} autoComplete="off" />
      <FormRoleInput name="role" />
    </FormSheet>
  );
}
