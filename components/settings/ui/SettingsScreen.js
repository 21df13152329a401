import { joinDetails } from '@zafral/domain/text.js';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/auth/hooks.js';
import { AlertSettingsSection } from '../../alerts/ui/AlertSettingsSection.js';
import { getMemberLabel } from '../../members/getMemberLabel.js';
import { MemberAvatar } from '../../members/ui/MemberAvatar.js';
import { PrivacySection } from '../../privacy/ui/PrivacySection.js';
import { Column, Row, Screen, Text } from '../../ui/index.js';
import { AccountSection } from './AccountSection.js';
import { DeviceSection } from './DeviceSection.js';
import { OrganizationSection } from './OrganizationSection.js';

function MemberSummary() {
  const { t } = useTranslation('vocabulary');
  const { member } = useSession();
  return (
    <Row gap="md">
      <MemberAvatar member={member} size={52} />
      <Column flex gap={2}>
        <Text variant="heading" color="onHero">
          {getMemberLabel(member)}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {joinDetails([t(`role.${member.role}`), member.name && member.email])}
        </Text>
      </Column>
    </Row>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('tabs.settings')} hero={<MemberSummary />}>
      <Column gap="xl">
        <OrganizationSection />
        <AlertSettingsSection />
        <DeviceSection />
        <AccountSection />
        <PrivacySection />
        <Text variant="caption" color="muted" align="center">
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </Column>
    </Screen>
  );
}
