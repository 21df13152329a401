import { View } from 'react-native';
import { useStyles, useTheme } from '../../services/theme/index.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export const TONE_ICONS = {
  neutral: 'information-outline',
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

/** `action` is `{label, onPress}`. */
export function Banner({ title, message, tone = 'info', icon = TONE_ICONS[tone], action, style }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors.tones[tone].soft }, style]}
    >
      <Row align="flex-start" style={styles.content}>
        <Icon name={icon} size={20} color={tone} />
        <Column flex gap={2}>
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" color={tone}>
              {message}
            </Text>
          ) : null}
        </Column>
      </Row>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = ({ radius, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.button,
  },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 200, padding: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
