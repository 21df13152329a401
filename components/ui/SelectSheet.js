import { normalizeSearchText } from '@zafral/domain/text.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { toggleValue } from './selection.js';
import { Sheet } from './Sheet.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { SearchField } from './TextField.js';
import { CheckMark } from './Toggles.js';
import { VirtualList } from './VirtualList.js';

const MIN_SEARCHABLE_OPTION_COUNT = 8;

function useMatchingOptions(options, query, allowFreeText) {
  const { t } = useTranslation();
  const searchTexts = useMemo(
    () =>
      options.map((option) => normalizeSearchText(option.searchText ?? `${option.label} ${option.description ?? ''}`)),
    [options],
  );
  return useMemo(() => {
    const text = query.trim();
    const normalizedQuery = normalizeSearchText(text);
    const words = normalizedQuery.split(' ');
    const matches = options.filter((_option, index) => words.every((word) => searchTexts[index].includes(word)));
    if (!allowFreeText || !text) return matches;
    const hasExactMatch = matches.some((option) => normalizeSearchText(option.label) === normalizedQuery);
    return hasExactMatch ? matches : [...matches, { value: text, label: t('select.useText', { text }), icon: 'plus' }];
  }, [allowFreeText, options, query, searchTexts, t]);
}

function OpenSelectSheet({
  title,
  options,
  value,
  onChange,
  onClose,
  multiple = false,
  allowFreeText = false,
  isSearchable = allowFreeText || options.length >= MIN_SEARCHABLE_OPTION_COUNT,
  emptyMessage,
  footer,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMatchingOptions(options, query, allowFreeText);
  const selectedValues = new Set(multiple ? value : [value]);

  function selectOption(option) {
    onChange(multiple ? toggleValue([...selectedValues], option.value) : option.value);
    if (!multiple) onClose();
  }

  function renderOption({ item: option }) {
    const isSelected = selectedValues.has(option.value);
    return (
      <ListRow
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        hasChevron={false}
        trailing={multiple ? <CheckMark isChecked={isSelected} /> : isSelected && <Icon name="check" color="primary" />}
        onPress={() => selectOption(option)}
      />
    );
  }

  return (
    <Sheet
      visible
      scroll={false}
      fullHeight={isSearchable}
      title={title}
      onClose={onClose}
      footer={
        (multiple || footer) && (
          <>
            {footer ? <View style={{ width: '100%' }}>{footer}</View> : null}
            {multiple && <Button label={t('actions.done')} onPress={onClose} />}
          </>
        )
      }
    >
      {isSearchable && (
        <SearchField
          label={allowFreeText ? t('select.searchOrType') : undefined}
          value={query}
          onChange={setQuery}
          style={styles.inset}
        />
      )}
      {multiple && (
        <Row wrap gap={0} style={styles.inset}>
          <Text variant="label" color="muted" style={styles.count}>
            {t('select.selectedCount', { count: selectedValues.size })}
          </Text>
          <Button compact variant="ghost" label={t('actions.clear')} onPress={() => onChange([])} />
          <Button
            compact
            variant="ghost"
            label={t('select.selectAll')}
            onPress={() => onChange([...new Set([...selectedValues, ...matches.map((option) => option.value)])])}
          />
        </Row>
      )}
      <VirtualList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="muted" align="center" style={styles.empty}>
            {query ? t('select.noMatches') : (emptyMessage ?? t('select.noOptions'))}
          </Text>
        }
      />
    </Sheet>
  );
}

/**
 * A virtualised list of `options` (`{value, label, description, icon, searchText}`), indexed while open. A short list has
 * a search box only with `isSearchable` or `allowFreeText`.
 */
export function SelectSheet({ visible, ...sheetProps }) {
  return visible ? <OpenSelectSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  count: { flexGrow: 1 },
  empty: { padding: spacing.xl },
});
