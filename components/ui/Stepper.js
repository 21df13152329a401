import { clampValue } from '@zafral/domain/numbers.js';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../services/theme/index.js';
import { IconButton } from './IconButton.js';
import { NumberInput } from './NumberInput.js';

const STEP_DECIMALS = 6;

/** A NumberInput between minus and plus buttons. */
export function Stepper({ label, value, onChange, step = 1, min = 0, max = Infinity, disabled, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasNumber = typeof value === 'number';

  function renderButton(icon, labelKey, delta, limit) {
    const steppedValue = Number(((hasNumber ? value : 0) + delta).toFixed(STEP_DECIMALS));
    return (
      <IconButton
        icon={icon}
        variant="tonal"
        label={t(labelKey, { label })}
        disabled={disabled || value === limit}
        onPress={() => onChange(clampValue(steppedValue, min, max))}
        style={styles.button}
      />
    );
  }

  return (
    <NumberInput
      label={label}
      value={value}
      onChange={onChange}
      min={min}
      max={max}
      disabled={disabled}
      isInteger={Number.isInteger(step)}
      leading={renderButton('minus', 'input.decrease', -step, min)}
      trailing={renderButton('plus', 'input.increase', step, max)}
      inputStyle={styles.input}
      {...inputProps}
    />
  );
}

const createStyles = ({ radius, spacing }) => ({
  button: { margin: 2, borderRadius: radius.input - 3 },
  input: { paddingHorizontal: spacing.xs, textAlign: 'center', fontSize: 18, fontWeight: '700' },
});
