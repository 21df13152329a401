import { Pressable, Switch } from 'react-native';
import { useStyles, useTheme } from '../../services/theme/index.js';
import { Icon } from './Icon.js';
import { InputFrame } from './InputFrame.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function ToggleLabel({ label, hint }) {
  return (
    <Column flex gap={2}>
      <Text variant="bodyStrong">{label}</Text>
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function SwitchRow({ label, hint, error, value, onChange, disabled, style }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <InputFrame error={error} style={style}>
      <Row gap="md">
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={disabled}
          onPress={() => onChange(!value)}
          style={[styles.target, styles.switchLabel]}
        >
          <ToggleLabel label={label} hint={hint} />
        </Pressable>
        <Switch
          accessibilityLabel={label}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.border, true: colors.accent }}
          thumbColor={colors.onHero}
          activeThumbColor={colors.onHero}
          style={styles.switch}
        />
      </Row>
    </InputFrame>
  );
}

export function CheckMark({ isChecked }) {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={26}
      color={isChecked ? 'primary' : 'muted'}
    />
  );
}

/** Without `label` it is a bare box, named by `aria-label`. */
export function Checkbox({
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
  style,
  'aria-label': accessibleName = label,
}) {
  const styles = useStyles(createStyles);
  return (
    <InputFrame error={error} style={style}>
      <Touchable
        role="checkbox"
        aria-label={accessibleName}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.target}
      >
        <CheckMark isChecked={value} />
        {label ? <ToggleLabel label={label} hint={hint} /> : null}
      </Touchable>
    </InputFrame>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  switchLabel: { flex: 1 },
  switch: { height: 28 },
});
