import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecord, useRecords } from '../../../services/records/hooks.js';
import { useDeleteLand } from '../../farms/hooks/useDeleteLand.js';
import { LandStats } from '../../farms/ui/LandStats.js';
import { useMatchingFields } from '../../fields/hooks/useMatchingFields.js';
import { FieldTable } from '../../fields/ui/FieldTable.js';
import { InputRollUp } from '../../inputs/ui/InputRollUp.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import {
  ActionMenu,
  EmptyState,
  goBack,
  Screen,
  SearchField,
  SegmentedControl,
  Text,
  Toolbar,
  useIsDesktop,
} from '../../ui/index.js';
import { FieldRow } from './FieldRow.js';

const MIN_SEARCHABLE_FIELD_COUNT = 10;

function PlotMenu({ plot, hasFields }) {
  const { t } = useTranslation('farms');
  const canEdit = useCanWrite('plot', 'update', plot);
  const editAction = {
    label: t('editPlot'),
    icon: 'pencil-outline',
    onPress: () => router.push(`/plots/${plot.id}/edit`),
  };
  const taskAction = {
    label: t('tasks:form.newTitle'),
    icon: 'clipboard-plus-outline',
    onPress: () => router.push(`/tasks/new?plotId=${plot.id}`),
  };
  const deleteAction = useDeleteLand('plot', plot, () => goBack(`/farms/${plot.farmId}/plots`));
  return <ActionMenu title={plot.name} actions={[hasFields && taskAction, canEdit && editAction, deleteAction]} />;
}

function PlotDetail({ plot, view }) {
  const { t } = useTranslation('farms');
  const [query, setQuery] = useState('');
  const isDesktop = useIsDesktop();
  const farm = useRecord('farm', plot.farmId);
  const fields = useRecords('field', { plotId: plot.id });
  const matchingFields = useMatchingFields(fields, query);
  const canCreate = useCanWrite('field', 'create');
  const hasFields = fields.length > 0;
  const showsInputs = hasFields && view === 'inputs';
  const sectionOptions = [
    { value: 'fields', label: t('stats.fields') },
    { value: 'inputs', label: t('tasks:inputs.title') },
  ];
  const addAction = canCreate && {
    label: t('addField'),
    icon: 'plus',
    onPress: () => router.push(`/fields/new?plotId=${plot.id}`),
  };
  const empty = hasFields ? (
    <Text color="muted" align="center">
      {t('common:select.noMatches')}
    </Text>
  ) : (
    <EmptyState
      icon="vector-polygon"
      title={t('plot.empty.title')}
      message={t(canCreate ? 'plot.empty.ownerMessage' : 'empty.memberMessage')}
      action={addAction}
    />
  );

  return (
    <Screen
      title={plot.name}
      subtitle={joinDetails([farm?.name, plot.code])}
      backHref={`/farms/${plot.farmId}/plots`}
      hero={!hasFields || <LandStats fields={fields} />}
      actions={<PlotMenu plot={plot} hasFields={hasFields} />}
      floatingAction={hasFields && !showsInputs && addAction}
      list={{
        data: showsInputs ? [] : matchingFields,
        initialNumToRender: 6,
        renderItem: ({ item }) => <FieldRow field={item} />,
        empty: !showsInputs && empty,
      }}
      width={isDesktop ? 'wide' : 'readable'}
      table={farm && !showsInputs && <FieldTable farm={farm} fields={matchingFields} empty={empty} />}
    >
      <SyncBar />
      <Toolbar>
        {hasFields && (
          <SegmentedControl
            aria-label={t('tasks:rollUp.sections')}
            options={sectionOptions}
            value={showsInputs ? 'inputs' : 'fields'}
            onChange={(value) => router.setParams({ view: value })}
          />
        )}
        {!showsInputs && (fields.length >= MIN_SEARCHABLE_FIELD_COUNT || query !== '') && (
          <SearchField label={t('plot.search')} value={query} onChange={setQuery} />
        )}
      </Toolbar>
      {showsInputs && <InputRollUp plotId={plot.id} timeZone={farm?.timeZone} />}
    </Screen>
  );
}

export function PlotScreen({ plotId, view }) {
  const plot = useRecord('plot', plotId);
  return plot ? <PlotDetail plot={plot} view={view} /> : <MissingRecordScreen typeName="plot" />;
}
