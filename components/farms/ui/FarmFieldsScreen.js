import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecords } from '../../../services/records/hooks.js';
import { useMatchingFields } from '../../fields/hooks/useMatchingFields.js';
import { FieldTable } from '../../fields/ui/FieldTable.js';
import { FieldRow } from '../../plots/ui/FieldRow.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { ActionMenu, EmptyState, Screen, SearchField, Text, Toolbar, useIsDesktop } from '../../ui/index.js';
import { useFarmMenu } from '../hooks/useFarmMenu.js';
import { useLandSummary } from '../hooks/useLandSummary.js';

function FarmFields({ farm }) {
  const { t } = useTranslation('farms');
  const isDesktop = useIsDesktop();
  const [query, setQuery] = useState('');
  const fields = useRecords('field', { farmId: farm.id });
  const matchingFields = useMatchingFields(fields, query);
  const summary = useLandSummary(matchingFields);
  const menuActions = useFarmMenu(farm);
  const hasFields = fields.length > 0;
  const plotsHref = `/farms/${farm.id}/plots`;
  const empty = hasFields ? (
    <Text color="muted" align="center">
      {t('common:select.noMatches')}
    </Text>
  ) : (
    <EmptyState
      icon="vector-polygon"
      title={t('plot.empty.title')}
      message={t('noFieldsMessage')}
      action={{ label: t('tasks:list.noFields.action'), onPress: () => router.navigate(plotsHref) }}
    />
  );

  return (
    <Screen
      title={t('tabs.fields')}
      subtitle={farm.name}
      documentTitle={`${t('tabs.fields')} · ${farm.name}`}
      hasBack={!isDesktop}
      backHref={plotsHref}
      actions={<ActionMenu title={farm.name} actions={menuActions} />}
      list={{ data: matchingFields, initialNumToRender: 6, renderItem: ({ item }) => <FieldRow field={item} />, empty }}
      table={<FieldTable hasPlotColumn farm={farm} fields={matchingFields} empty={empty} />}
    >
      <SyncBar />
      {hasFields && (
        <Toolbar>
          <SearchField label={t('plot.search')} value={query} onChange={setQuery} />
          <Text aria-live="polite" variant="label" color="muted" align={isDesktop ? 'right' : 'left'}>
            {summary}
          </Text>
        </Toolbar>
      )}
    </Screen>
  );
}

export function FarmFieldsScreen({ farmId }) {
  const farm = useRecord('farm', farmId);
  return farm ? <FarmFields farm={farm} /> : <MissingRecordScreen typeName="farm" />;
}
