import { useTranslation } from 'react-i18next';
import { useStyles } from '../../../services/theme/index.js';
import { bindInput } from '../../forms/index.js';
import { Column, Icon, InputFrame, Text, Touchable } from '../../ui/index.js';

const ROLES_BY_PRIVILEGE = ['technician', 'supervisor', 'owner'];

function RoleInput({ value, onChange, error }) {
  const { t } = useTranslation('settings');
  const styles = useStyles(createStyles);
  return (
    <InputFrame label={t('members.role')} error={error}>
      <Column gap="sm" role="radiogroup" aria-label={t('members.role')}>
        {ROLES_BY_PRIVILEGE.map((role) => {
          const isSelected = role === value;
          return (
            <Touchable
              key={role}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(role)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'success' : 'muted'} />
              <Column flex gap={0}>
                <Text variant="bodyStrong">{t(`vocabulary:role.${role}`)}</Text>
                <Text variant="caption" color="muted">
                  {t(`roleDescriptions.${role}`)}
                </Text>
              </Column>
            </Touchable>
          );
        })}
      </Column>
    </InputFrame>
  );
}

export const FormRoleInput = bindInput(RoleInput);

const createStyles = ({ colors, spacing, radius }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tones.success.soft },
});
