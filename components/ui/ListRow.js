import { View } from 'react-native';
import { useStyles } from '../../services/theme/index.js';
import { Icon, IconTile } from './Icon.js';
import { Column } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `trailing` is static content inside the pressable area; `action` is a separate control beside it. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !action,
  children,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;
  return (
    <View style={[styles.row, style]}>
      <Container style={styles.content} {...(onPress && { onPress })} {...touchableProps}>
        {icon ? <IconTile name={icon} tone={tone} /> : leading}
        <Column flex gap={2}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Column>
        {value != null && (
          <Text color="muted" align="right" style={styles.value}>
            {value}
          </Text>
        )}
        {trailing ? <View style={styles.value}>{trailing}</View> : null}
        {hasChevron && <Icon name="chevron-right" color="muted" />}
      </Container>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -2,
  },
  value: { maxWidth: '50%' },
  action: { flexDirection: 'row', paddingRight: spacing.sm },
});
