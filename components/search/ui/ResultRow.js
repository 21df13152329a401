import { joinDetails } from '@zafral/domain/text.js';
import { toTonnes } from '@zafral/domain/weights.js';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useFieldLocation } from '../../fields/hooks/useFieldLocation.js';
import { FieldSketch } from '../../fields/ui/FieldSketch.js';
import { CATALOG_APPEARANCE, getCatalogHref } from '../../resources/catalogs.js';
import { TaskRow } from '../../tasks/index.js';
import { Card, ListRow, Text } from '../../ui/index.js';

function FieldResult({ record: field }) {
  const { formatHectares } = useFormat();
  return (
    <ListRow
      leading={<FieldSketch field={field} size={40} />}
      title={field.name}
      subtitle={joinDetails([useFieldLocation(field), formatHectares(field.areaHa), field.variety])}
      onPress={() => router.push(`/fields/${field.id}`)}
    />
  );
}

function PlotResult({ record: plot }) {
  const { t } = useTranslation('vocabulary');
  return (
    <ListRow
      icon="view-grid-outline"
      title={plot.name}
      subtitle={joinDetails([t('recordType.plot'), plot.code, useRecord('farm', plot.farmId)?.name])}
      onPress={() => router.push(`/plots/${plot.id}`)}
    />
  );
}

function CatalogResult({ typeName, record }) {
  const { t } = useTranslation('search');
  const typeLabel = t(`vocabulary:recordType.${typeName}`);
  return (
    <ListRow
      {...CATALOG_APPEARANCE[typeName]}
      {...(record.isArchived && { tone: 'neutral' })}
      title={record.name}
      subtitle={joinDetails([record.kind || typeLabel, record.leaderName, record.isArchived && t('archived')])}
      onPress={() => router.push(getCatalogHref(typeName, record.id))}
    />
  );
}

function TaskResult({ record }) {
  return <TaskRow task={record} showsCrew={false} />;
}

function DeliveryResult({ record: delivery }) {
  const { t } = useTranslation('fields');
  const { formatDate, formatTonnes } = useFormat();
  return (
    <ListRow
      icon="truck-outline"
      tone="warning"
      title={t('history.ticket', { ticket: delivery.ticket })}
      subtitle={joinDetails([formatDate(delivery.day), useRecord('field', delivery.fieldId)?.name, delivery.truck])}
      trailing={<Text variant="bodyStrong">{formatTonnes(toTonnes(delivery.netKg), { decimals: 2 })}</Text>}
      hasChevron={false}
      onPress={() => router.push(`/deliveries/${delivery.id}/edit`)}
    />
  );
}

const RESULT_COMPONENTS = {
  field: FieldResult,
  plot: PlotResult,
  crew: CatalogResult,
  machine: CatalogResult,
  task: TaskResult,
  delivery: DeliveryResult,
};

export const ResultRow = memo(function ResultRow({ entry: { typeName, record } }) {
  const Result = RESULT_COMPONENTS[typeName];
  return (
    <Card padded={false} testID="search-result">
      <Result typeName={typeName} record={record} />
    </Card>
  );
});
