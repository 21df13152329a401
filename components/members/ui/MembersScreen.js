import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite, useSession } from '../../../services/auth/hooks.js';
import { useSyncEngine, useSyncStatus } from '../../../services/records/hooks.js';
import { Badge, Banner, Card, ErrorState, ListRow, Row, Screen, Skeleton, Text } from '../../ui/index.js';
import { getMemberLabel } from '../getMemberLabel.js';
import { useMembers } from '../hooks/useMembers.js';
import { InviteSheet } from './InviteSheet.js';
import { MemberAvatar } from './MemberAvatar.js';
import { MemberSheet } from './MemberSheet.js';

function MemberCard({ member, onPress }) {
  const { t } = useTranslation('vocabulary');
  const isSelf = useSession().member.id === member.id;
  return (
    <Card padded={false}>
      <ListRow
        leading={<MemberAvatar member={member} />}
        title={getMemberLabel(member)}
        subtitle={member.name && member.email}
        onPress={onPress}
      >
        <Row wrap gap="xs">
          <Badge label={t(`role.${member.role}`)} tone={member.role === 'owner' ? 'success' : 'neutral'} />
          {member.status === 'invited' && (
            <Badge label={t('memberStatus.invited')} icon="clock-outline" tone="warning" />
          )}
          {isSelf && <Badge label={t('settings:members.self')} tone="info" />}
        </Row>
      </ListRow>
    </Card>
  );
}

/** An organisation always has a member, so an empty list means that the first download has not arrived. */
function DownloadState() {
  const syncEngine = useSyncEngine();
  const { error } = useSyncStatus();
  return error ? <ErrorState error={error} onRetry={syncEngine.syncNow} /> : <Skeleton />;
}

export function MembersScreen() {
  const { t } = useTranslation('settings');
  const { organization } = useSession();
  const { isOnline } = useSyncStatus();
  const members = useMembers();
  const canManage = useCanWrite('member', 'update');
  const [isInviting, setIsInviting] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  const selectedMember = members.find(({ id }) => id === selectedId);

  return (
    <>
      <Screen
        title={t('members.title')}
        subtitle={organization.name}
        backHref="/settings"
        floatingAction={
          canManage && { icon: 'account-plus', label: t('invite.title'), onPress: () => setIsInviting(true) }
        }
        list={{
          data: members,
          renderItem: ({ item }) => (
            <MemberCard member={item} onPress={canManage ? () => setSelectedId(item.id) : undefined} />
          ),
          empty: <DownloadState />,
          footer: members.length === 1 && (
            <Text color="muted" align="center">
              {t('members.onlyMember')}
            </Text>
          ),
        }}
      >
        {!isOnline && (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            message={t(canManage ? 'members.offlineOwner' : 'members.offline')}
          />
        )}
      </Screen>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {selectedMember && <MemberSheet member={selectedMember} onClose={() => setSelectedId(null)} />}
    </>
  );
}
