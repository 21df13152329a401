import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../../services/theme/index.js';
import { bindInput } from '../../forms/index.js';
import { Column, InputFrame, Text, Touchable } from '../../ui/index.js';

/** A row for each step of the vocabulary's `scale`, so that the user compares descriptions before choosing. */
function ScaleInput({ label, scale, value, onChange, error }) {
  const { t } = useTranslation('vocabulary');
  const styles = useStyles(createStyles);
  return (
    <InputFrame label={label} error={error}>
      <Column role="radiogroup" aria-label={label} gap="xs">
        {Object.entries(t(scale, { returnObjects: true })).map(([step, description]) => {
          const isSelected = Number(step) === value;
          return (
            <Touchable
              key={step}
              role="radio"
              aria-label={`${step}: ${description}`}
              aria-checked={isSelected}
              onPress={() => onChange(Number(step))}
              style={[styles.step, isSelected && styles.selected]}
            >
              <View style={styles.number}>
                <Text variant="bodyStrong">{step}</Text>
              </View>
              <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} style={styles.description}>
                {description}
              </Text>
            </Touchable>
          );
        })}
      </Column>
    </InputFrame>
  );
}

export const FormScaleInput = bindInput(ScaleInput);

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.primary },
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  description: { flex: 1 },
});
