import { MAX_RESULT_COUNT } from '@zafral/domain/search/ranking.js';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../../services/theme/index.js';
import { spacing } from '../../../styles/tokens.js';
import { useDistinctFarm } from '../../farms/hooks/useDistinctFarm.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { Button, ChipGroup, Column, EmptyState, ErrorState, Row, Screen, SearchField, Text } from '../../ui/index.js';
import { useSearch } from '../hooks/useSearch.js';
import { ResultRow } from './ResultRow.js';

const TYPE_FILTERS = [null, 'field', 'plot', 'task', 'delivery', 'crew', 'machine'];
// The rows that fit above a phone's keyboard. The list renders the others after these are painted.
const INITIAL_ROW_COUNT = 5;

const renderResult = ({ item }) => <ResultRow entry={item} />;

/** What follows the rows. `onClearFilters` is null when no filter is set. */
function SearchStatus({ search: { entries, searchedText, hasQuery, isScanning, error, retrySearch }, onClearFilters }) {
  const { t } = useTranslation('search');
  const { colors } = useTheme();
  if (!hasQuery) return <EmptyState icon="magnify" title={t('start.title')} message={t('start.message')} />;
  if (error) return <ErrorState title={t('historyFailed')} error={error} onRetry={retrySearch} />;
  if (entries.length === 0 && !isScanning) {
    return (
      <>
        <EmptyState
          icon="magnify-close"
          tone="neutral"
          title={t('empty.title', { text: searchedText.trim() })}
          message={t('empty.message')}
          action={onClearFilters && { label: t('empty.action'), variant: 'secondary', onPress: onClearFilters }}
        />
        <SyncBar />
      </>
    );
  }
  const countKey = entries.length < MAX_RESULT_COUNT ? 'resultCount' : 'truncated';
  return (
    <Row role="status" justify="center" style={styles.status}>
      {isScanning && <ActivityIndicator accessibilityLabel={t('common:loading')} color={colors.textMuted} />}
      <Text variant="caption" color="muted" align="center" style={styles.statusText}>
        {isScanning ? t('scanning') : t(countKey, { count: entries.length })}
      </Text>
    </Row>
  );
}

/**
 * `farmId`, where given, narrows the search to that farm until the user widens it. The text goes into the address when
 * its input loses focus, and comes back as `initialText` after a reload.
 */
export function SearchScreen({ farmId, initialText }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const [text, setText] = useState(initialText);
  const [typeName, setTypeName] = useState(null);
  const [scopeFarmId, setScopeFarmId] = useState(farmId);
  const farm = useDistinctFarm(scopeFarmId);
  const search = useSearch(text, { typeName, farmId: farm?.id });

  function clearFilters() {
    setTypeName(null);
    setScopeFarmId(null);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={farm?.name}
      actions={farm && <Button compact variant="ghost" label={t('allFarms')} onPress={() => setScopeFarmId(null)} />}
      banner={
        <Column gap="sm" style={styles.controls}>
          <SearchField
            autoFocus
            label={t('placeholder')}
            value={text}
            onChange={setText}
            onBlur={() => navigation.setParams({ text: text || undefined })}
          />
          <ChipGroup
            scroll
            aria-label={t('filter')}
            options={TYPE_FILTERS.map((value) => ({ value, label: t(`types.${value ?? 'all'}`) }))}
            value={typeName}
            onChange={setTypeName}
          />
        </Column>
      }
      list={{
        data: search.entries,
        renderItem: renderResult,
        initialNumToRender: INITIAL_ROW_COUNT,
        gap: spacing.sm,
        footer: <SearchStatus search={search} onClearFilters={farm || typeName ? clearFilters : null} />,
      }}
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.sm },
  status: { paddingVertical: spacing.md },
  statusText: { flexShrink: 1 },
});
