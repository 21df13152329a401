import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../styles/tokens.js';
import { Chip, InputFrame } from '../../ui/index.js';

/** A chip for each of `plotGroups` that adds all its fields to `value`, or removes them. */
export function WholePlotChips({ plotGroups, value, onChange }) {
  const { t } = useTranslation('inspections');
  const selectedIds = new Set(value);

  function renderChip({ item: group }) {
    const groupIds = new Set(group.fields.map((field) => field.id));
    const isSelected = group.fields.every((field) => selectedIds.has(field.id));
    const togglePlot = () =>
      onChange(isSelected ? value.filter((id) => !groupIds.has(id)) : [...new Set([...value, ...groupIds])]);
    return (
      <Chip
        label={group.label}
        aria-label={t('picker.wholePlotNamed', { name: group.label })}
        selected={isSelected}
        onPress={togglePlot}
      />
    );
  }

  return (
    <InputFrame label={t('picker.wholePlot')}>
      <FlatList
        horizontal
        data={plotGroups}
        renderItem={renderChip}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      />
    </InputFrame>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm } });
