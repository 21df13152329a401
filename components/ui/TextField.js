import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useStyles, useTheme } from '../../services/theme/index.js';
import { EnterKeyContext, IS_BROWSER, selectInputText } from './focus.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { InputBox, InputFrame } from './InputFrame.js';
import { Text } from './Text.js';

/** `onChange` receives the text. Remaining props go to the TextInput. */
export function TextField({
  label,
  value,
  onChange,
  hint,
  error,
  optional,
  icon,
  unit,
  leading,
  trailing,
  disabled = false,
  secureTextEntry = false,
  multiline = false,
  selectTextOnFocus = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const onEnter = useContext(EnterKeyContext);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <InputFrame label={label} hint={hint} error={error} optional={optional} style={style}>
      <InputBox isFocused={isFocused} hasError={Boolean(error)} style={disabled && styles.disabled}>
        {icon ? <Icon name={icon} color="muted" style={styles.icon} /> : leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint || unit}
          value={value ?? ''}
          onChangeText={onChange}
          readOnly={disabled}
          multiline={multiline}
          secureTextEntry={secureTextEntry && !isRevealed}
          selectTextOnFocus={selectTextOnFocus && !IS_BROWSER}
          placeholderTextColor={colors.textMuted}
          onFocus={(event) => {
            if (selectTextOnFocus && IS_BROWSER) selectInputText(event.target);
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, inputStyle]}
          {...(onEnter && !multiline && { onSubmitEditing: onEnter, blurOnSubmit: false })}
          {...inputProps}
        />
        {unit ? (
          <Text color="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="muted"
            label={t(isRevealed ? 'input.hidePassword' : 'input.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </InputBox>
    </InputFrame>
  );
}

export function SearchField({ label, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const accessibleName = label ?? t('actions.search');
  return (
    <TextField
      role="searchbox"
      aria-label={accessibleName}
      placeholder={accessibleName}
      icon="magnify"
      enterKeyHint="search"
      onSubmitEditing={undefined}
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChange={onChange}
      trailing={
        value ? (
          <IconButton icon="close-circle" color="muted" label={t('actions.clear')} onPress={() => onChange('')} />
        ) : null
      }
      {...fieldProps}
    />
  );
}

const createStyles = ({ colors, sizes, spacing, typography }) => ({
  // InputBox draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  disabled: { borderColor: colors.separator, backgroundColor: colors.inset },
  icon: { marginLeft: spacing.md },
  unit: { marginRight: spacing.md },
});
