import { View } from 'react-native';
import { useStyles } from '../../../services/theme/index.js';
import { Icon, Text } from '../../ui/index.js';
import { getMemberLabel } from '../getMemberLabel.js';

const getInitials = (label) =>
  label
    .split(/\s+/, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();

export function MemberAvatar({ member, size = 40 }) {
  const styles = useStyles(createStyles);
  const isInvited = member.status === 'invited';
  return (
    <View aria-hidden style={[styles.avatar, isInvited && styles.invited, { width: size, height: size }]}>
      {isInvited ? (
        <Icon name="email-outline" size={20} color="warning" />
      ) : (
        <Text variant="bodyStrong" color="success" maxFontSizeMultiplier={1}>
          {getInitials(getMemberLabel(member))}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({ colors, radius }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tones.success.soft,
  },
  invited: { backgroundColor: colors.tones.warning.soft },
});
