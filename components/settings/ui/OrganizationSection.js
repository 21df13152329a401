import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite, useSession } from '../../../services/auth/hooks.js';
import { ListGroup, ListRow, Section } from '../../ui/index.js';
import { OrganizationSheet } from './OrganizationSheet.js';

export function OrganizationSection() {
  const { t } = useTranslation('settings');
  const { organization } = useSession();
  const canEdit = useCanWrite('organization', 'update');
  const canManageMembers = useCanWrite('member', 'update');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title={t('organization.title')}>
      <ListGroup>
        <ListRow
          icon="domain"
          title={organization.name}
          subtitle={canEdit ? t('organization.edit') : undefined}
          onPress={canEdit ? () => setIsEditing(true) : undefined}
        />
        <ListRow
          icon="account-group-outline"
          title={t('members.title')}
          subtitle={canManageMembers ? t('members.manage') : undefined}
          onPress={() => router.push('/members')}
        />
      </ListGroup>
      {isEditing && <OrganizationSheet onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
