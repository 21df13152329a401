import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/auth/hooks.js';
import { EmailVerificationSheet } from '../../auth/ui/EmailVerificationSheet.js';
import { ListGroup, ListRow, Section, useToast } from '../../ui/index.js';
import { useSignOut } from '../hooks/useSignOut.js';
import { ProfileSheet } from './ProfileSheet.js';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const { member } = useSession();
  const showToast = useToast();
  const confirmSignOut = useSignOut();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function finishVerification() {
    closeSheet();
    showToast(t('account.verified'));
  }

  return (
    <Section title={t('account.title')}>
      <ListGroup>
        <ListRow
          icon="account-outline"
          title={t('auth:name')}
          subtitle={member.name || t('profile.noName')}
          onPress={() => setOpenSheet('profile')}
        />
        {!member.isEmailVerified && (
          <ListRow
            icon="email-alert-outline"
            tone="warning"
            title={t('account.verify')}
            subtitle={member.email}
            onPress={() => setOpenSheet('verification')}
          />
        )}
        <ListRow icon="logout" tone="danger" title={t('signOut.action')} hasChevron={false} onPress={confirmSignOut} />
      </ListGroup>
      {openSheet === 'profile' && <ProfileSheet onClose={closeSheet} />}
      {openSheet === 'verification' && <EmailVerificationSheet onVerified={finishVerification} onClose={closeSheet} />}
    </Section>
  );
}
