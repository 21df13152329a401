import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/auth/hooks.js';
import { useSyncStatus } from '../../../services/records/hooks.js';
import { FormSheet, FormTextField } from '../../forms/index.js';
import { Column, Icon, Row, Text } from '../../ui/index.js';
import { useAccountDeletionForm } from '../hooks/useAccountDeletionForm.js';

export function AccountDeletionSheet({ onClose }) {
  const { t } = useTranslation('privacy', { keyPrefix: 'deletion' });
  const { member, organization } = useSession();
  const { unsyncedCount } = useSyncStatus();
  const { form, scope, confirmationText, otherMemberCount } = useAccountDeletionForm();
  const deletesOrganization = scope === 'organization';
  const deletedItems = [
    t('items.account', { email: member.email }),
    deletesOrganization ? t('items.organization', { name: organization.name }) : t('items.personalData'),
    deletesOrganization && otherMemberCount > 0 && t('items.members', { count: otherMemberCount }),
    unsyncedCount > 0 ? t('items.deviceWithChanges', { count: unsyncedCount }) : t('items.device'),
  ].filter(Boolean);

  return (
    <FormSheet needsNetwork isDestructive form={form} title={t('action')} submitLabel={t('submit')} onClose={onClose}>
      <Column gap="sm">
        <Text variant="bodyStrong">{t('introduction')}</Text>
        {deletedItems.map((item) => (
          <Row key={item} align="flex-start">
            <Icon name="close-circle-outline" color="danger" />
            <Column flex>
              <Text>{item}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      <Text color="muted">{t(`remainder.${scope}`)}</Text>
      <FormTextField
        name="confirmation"
        label={t('typeToConfirm', { text: confirmationText })}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
