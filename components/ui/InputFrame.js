import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../services/theme/index.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** The label above an input, and the error or hint below it. */
export function InputFrame({ label, hint, error, optional = false, style, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Column gap={6} style={style}>
      {label ? (
        <Row justify="space-between">
          <Text variant="label" style={styles.wrappingText}>
            {label}
          </Text>
          {optional && (
            <Text variant="small" color="muted">
              {t('optional')}
            </Text>
          )}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Row role="alert" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={18} color="danger" />
          <Text variant="caption" color="danger" style={styles.wrappingText}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function InputBox({ isFocused = false, hasError = false, style, children }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>{children}</View>;
}

/** An input box that opens a picker. `onClear` adds a clear button while there is `text`. */
export function PickerButton({ label, text, placeholder, icon, hasError, disabled, onPress, onClear, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <InputBox hasError={hasError} style={style}>
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={styles.picker}
      >
        <Text color={text ? 'text' : 'muted'} numberOfLines={2} style={styles.pickerText}>
          {text || placeholder}
        </Text>
        <Icon name={icon} color="muted" />
      </Touchable>
      {onClear && text && !disabled ? (
        <IconButton icon="close-circle" color="muted" label={t('input.clear', { label })} onPress={onClear} />
      ) : null}
    </InputBox>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  wrappingText: { flexShrink: 1 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  picker: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  pickerText: { flex: 1 },
});
