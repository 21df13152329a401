import { getCaneAgeDays, getFieldStage } from '@zafral/domain/fields/cropCycle.js';
import { findLastYield } from '@zafral/domain/harvest/seasonResults.js';
import { countDaysSinceInspection } from '@zafral/domain/inspections/fieldHealth.js';
import { FIELD_STAGES } from '@zafral/domain/records/enums.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useToday } from '../../../services/time/hooks.js';
import { useRecordsById } from '../../records/hooks/useRecordsById.js';
import { ActionMenu, Table, TableTitle } from '../../ui/index.js';
import { useFieldMenu } from '../hooks/useFieldMenu.js';
import { FieldBadges } from './FieldBadges.js';
import { FieldSketch } from './FieldSketch.js';

function FieldMenu({ field }) {
  const { t } = useTranslation('fields');
  return <ActionMenu title={field.name} label={t('actionsFor', { name: field.name })} actions={useFieldMenu(field)} />;
}

const ROW_TYPE = {
  getLabel: (field) => field.name,
  getHref: (field) => `/fields/${field.id}`,
  renderAction: (field) => <FieldMenu field={field} />,
};

function createColumns({ t, format: { formatDayOffset, formatNumber }, today, plotsById }) {
  return [
    {
      key: 'name',
      width: 140,
      getValue: (field) => field.name,
      render: (field) => <TableTitle leading={<FieldSketch field={field} size={32} />} title={field.name} />,
    },
    plotsById && { key: 'plot', width: 115, getValue: (field) => plotsById.get(field.plotId)?.name },
    {
      key: 'area',
      width: 100,
      isNumeric: true,
      getValue: (field) => field.areaHa,
      format: (areaHa) => formatNumber(areaHa, { decimals: 2 }),
    },
    { key: 'variety', width: 105, getValue: (field) => field.variety },
    { key: 'ratoon', width: 80, isNumeric: true, isOptional: true, getValue: (field) => field.ratoon },
    {
      key: 'age',
      width: 80,
      isNumeric: true,
      isOptional: true,
      getValue: (field) => getCaneAgeDays(field, today),
      format: formatNumber,
    },
    {
      key: 'yield',
      width: 100,
      isNumeric: true,
      isOptional: true,
      getValue: (field) => findLastYield(field, today),
      format: (tPerHa) => formatNumber(tPerHa, { decimals: 1 }),
    },
    {
      key: 'stage',
      width: 200,
      getValue: (field) => FIELD_STAGES.indexOf(getFieldStage(field, today)),
      render: (field) => <FieldBadges field={field} today={today} hasLabels={false} />,
    },
    {
      key: 'inspection',
      width: 105,
      isOptional: true,
      getValue: (field) => countDaysSinceInspection(field, today) ?? Infinity,
      format: (ageDays) => (ageDays === Infinity ? t('facts.never') : formatDayOffset(-ageDays)),
    },
  ].flatMap((column) => (column ? { ...column, label: t(`columns.${column.key}`) } : []));
}

export function FieldTable({ farm, fields, hasPlotColumn = false, empty }) {
  const { t } = useTranslation('fields');
  const format = useFormat();
  const today = useToday(farm.timeZone);
  const plotsById = useRecordsById('plot', { farmId: farm.id });
  const columns = useMemo(
    () => createColumns({ t, format, today, plotsById: hasPlotColumn && plotsById }),
    [format, hasPlotColumn, plotsById, t, today],
  );
  return (
    <Table
      label={t('farms:stats.fields')}
      rows={fields}
      columns={columns}
      rowType={ROW_TYPE}
      defaultSort="name"
      empty={empty}
    />
  );
}
