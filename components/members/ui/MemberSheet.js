import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/auth/hooks.js';
import { FormSheet } from '../../forms/index.js';
import { Banner, Button } from '../../ui/index.js';
import { getMemberLabel } from '../getMemberLabel.js';
import { useMemberRoleForm } from '../hooks/useMemberRoleForm.js';
import { useRemoveMember } from '../hooks/useRemoveMember.js';
import { FormRoleInput } from './RoleInput.js';

export function MemberSheet({ member, onClose }) {
  const { t } = useTranslation('settings');
  const isSelf = useSession().member.id === member.id;
  const form = useMemberRoleForm({ member, onSaved: onClose });
  const confirmRemoval = useRemoveMember();

  function removeMember() {
    onClose();
    confirmRemoval(member);
  }

  return (
    <FormSheet form={form} title={getMemberLabel(member)} needsNetwork onClose={onClose}>
      <FormRoleInput name="role" />
      {isSelf ? (
        <Banner tone="neutral" message={t('members.selfDemotion')} />
      ) : (
        <Button
          variant="dangerGhost"
          icon="account-remove-outline"
          label={t(`removal.${member.status}.action`)}
          onPress={removeMember}
        />
      )}
    </FormSheet>
  );
}
