import { TASK_STATUSES } from '@zafral/domain/records/enums.js';
import { compareByDueDate } from '@zafral/domain/tasks/taskList.js';
import { getDoneFraction, isTaskOpen, isTaskOverdue } from '@zafral/domain/tasks/taskStatus.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecordsById } from '../../records/hooks/useRecordsById.js';
import { Badge, Icon, Table, TableTitle } from '../../ui/index.js';
import { ForecastNote } from '../../weather/ui/ForecastNote.js';
import { getTaskBadge, getTaskTitle, TASK_TYPE_APPEARANCE } from '../appearance.js';
import { AddProgressButton } from './AddProgressButton.js';

function TaskTitle({ task, today }) {
  const { t } = useTranslation('tasks');
  const { icon, tone } = TASK_TYPE_APPEARANCE[task.type];
  return (
    <>
      <TableTitle leading={<Icon name={icon} size={20} color={tone} />} title={getTaskTitle(task, t)} />
      <ForecastNote isIconOnly task={task} today={today} />
    </>
  );
}

function createDefinition({ t, format, today, fieldsById, plotsById, crewsById }) {
  const { formatDate, formatNumber, formatPercent } = format;
  const getField = (task) => fieldsById.get(task.fieldId);
  const columns = [
    {
      key: 'title',
      width: 215,
      getValue: (task) => getTaskTitle(task, t),
      render: (task) => <TaskTitle task={task} today={today} />,
    },
    { key: 'field', width: 100, getValue: (task) => getField(task)?.name },
    { key: 'dueDate', width: 115, getValue: (task) => task.dueDate, format: formatDate },
    {
      key: 'status',
      width: 125,
      getValue: (task) => (isTaskOverdue(task, today) ? -1 : TASK_STATUSES.indexOf(task.status)),
      render: (task) => <Badge {...getTaskBadge(task, { t, today })} style={{ alignSelf: 'center' }} />,
    },
    {
      key: 'area',
      width: 100,
      isNumeric: true,
      getValue: (task) => task.plannedHa,
      format: (areaHa) => formatNumber(areaHa, { decimals: 2 }),
    },
    {
      key: 'done',
      width: 85,
      isNumeric: true,
      isOptional: true,
      getValue: getDoneFraction,
      format: (fraction) => formatPercent(fraction * 100, { maxDecimals: 0 }),
    },
    { key: 'crew', width: 115, isOptional: true, getValue: (task) => crewsById.get(task.crewId)?.name },
    { key: 'plot', width: 110, isOptional: true, getValue: (task) => plotsById.get(getField(task)?.plotId)?.name },
  ];
  return {
    columns: columns.map((column) => ({ ...column, label: t(`columns.${column.key}`) })),
    rowType: {
      getLabel: (task) => [getTaskTitle(task, t), getField(task)?.name].filter(Boolean).join(', '),
      getHref: (task) => `/tasks/${task.id}`,
      canSelect: isTaskOpen,
      renderAction: (task) => isTaskOpen(task) && <AddProgressButton task={task} variant="plain" color="success" />,
    },
  };
}

export function TaskTable({ farmId, tasks, today, ...tableProps }) {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  const fieldsById = useRecordsById('field', { farmId });
  const plotsById = useRecordsById('plot', { farmId });
  const crewsById = useRecordsById('crew');
  const rows = useMemo(() => [...tasks].sort(compareByDueDate), [tasks]);
  const definition = useMemo(
    () => createDefinition({ t, format, today, fieldsById, plotsById, crewsById }),
    [crewsById, fieldsById, format, plotsById, t, today],
  );
  const defaultSort = tasks.some(isTaskOpen) ? 'dueDate' : '-dueDate';
  return <Table label={t('farms:tabs.tasks')} rows={rows} defaultSort={defaultSort} {...definition} {...tableProps} />;
}
