import { joinDetails, normalizeSearchText, sortByName } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecord, useRecords } from '../../../services/records/hooks.js';
import { useDeleteLand } from '../../farms/hooks/useDeleteLand.js';
import { LandStats } from '../../farms/ui/LandStats.js';
import { InputRollUp } from '../../inputs/ui/InputRollUp.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { ActionMenu, EmptyState, goBack, Screen, SearchField, SegmentedControl, Text } from '../../ui/index.js';
import { FieldRow } from './FieldRow.js';

const MIN_SEARCHABLE_FIELD_COUNT = 10;

function useMatchingFields(fields, query) {
  const searchText = normalizeSearchText(useDeferredValue(query));
  const sortedFields = useMemo(() => sortByName(fields), [fields]);
  return useMemo(
    () =>
      sortedFields.filter(
        ({ name, variety }) => !searchText || normalizeSearchText(`${name} ${variety}`).includes(searchText),
      ),
    [searchText, sortedFields],
  );
}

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

function PlotDetail({ plot }) {
  const { t } = useTranslation('farms');
  const [query, setQuery] = useState('');
  const [section, setSection] = useState('fields');
  const farm = useRecord('farm', plot.farmId);
  const fields = useRecords('field', { plotId: plot.id });
  const matchingFields = useMatchingFields(fields, query);
  const canCreate = useCanWrite('field', 'create');
  const hasFields = fields.length > 0;
  const showsInputs = hasFields && section === 'inputs';
  const sectionOptions = [
    { value: 'fields', label: t('stats.fields') },
    { value: 'inputs', label: t('tasks:inputs.title') },
  ];
  const addAction = canCreate && {
    label: t('addField'),
    icon: 'plus',
    onPress: () => router.push(`/fields/new?plotId=${plot.id}`),
  };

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
        empty:
          !showsInputs &&
          (hasFields ? (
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
          )),
      }}
    >
      <SyncBar />
      {hasFields && (
        <SegmentedControl
          aria-label={t('tasks:rollUp.sections')}
          options={sectionOptions}
          value={section}
          onChange={setSection}
        />
      )}
      {showsInputs && <InputRollUp plotId={plot.id} timeZone={farm?.timeZone} />}
      {!showsInputs && (fields.length >= MIN_SEARCHABLE_FIELD_COUNT || query !== '') && (
        <SearchField label={t('plot.search')} value={query} onChange={setQuery} />
      )}
    </Screen>
  );
}

export function PlotScreen({ plotId }) {
  const plot = useRecord('plot', plotId);
  return plot ? <PlotDetail plot={plot} /> : <MissingRecordScreen typeName="plot" />;
}
