import { summarizeLogs } from '@zafral/domain/machinery/machineUse.js';
import { getAppliedQuantity, getPlannedQuantity } from '@zafral/domain/tasks/inputRollUp.js';
import { isTaskOverdue } from '@zafral/domain/tasks/taskStatus.js';
import { compareNames } from '@zafral/domain/text.js';
import { VOCABULARIES } from '@zafral/domain/vocabulary/pickLists.js';

import {
  AUTHOR_COLUMN,
  DATE_COLUMN,
  defineDate,
  defineDateTime,
  defineDecimal,
  defineEnum,
  defineFlag,
  defineName,
  defineNumber,
  defineText,
  getTypeHeaders,
  LAND_COLUMNS,
  NOTES_HEADERS,
  STATUS_HEADERS,
} from './columns.js';

const DONE_AREA_HEADERS = { en: 'Done area (ha)', es: 'Área realizada (ha)' };
const TASK_COLUMN = defineText(
  getTypeHeaders('task'),
  ({ task }, { language }) => task && getTaskTitle(task, language),
);
const CREW_COLUMN = defineName(getTypeHeaders('crew'), 'crew');
const MACHINE_COLUMN = defineName(getTypeHeaders('machine'), 'machine');
const IMPLEMENT_COLUMN = defineName(getTypeHeaders('implement'), 'implement');

const getTaskTitle = ({ title, type }, language) => title || VOCABULARIES[language].taskType[type];

const getLandName = ({ plot, field }) => `${plot?.name} ${field?.name}`;
const compareLand = (first, second) => compareNames(getLandName(first), getLandName(second));

export const taskTable = {
  iteratePages: (reader) =>
    reader.iterateHistory('task', ['field', 'plot', 'crew', 'assignee', 'machine', 'implement', 'author'], compareLand),
  columns: [
    defineDate({ en: 'Due date', es: 'Fecha prevista' }, 'dueDate'),
    ...LAND_COLUMNS,
    defineText(getTypeHeaders('task'), (task, { language }) => getTaskTitle(task, language)),
    defineEnum({ en: 'Type', es: 'Tipo' }, 'taskType', 'type'),
    defineEnum(STATUS_HEADERS, 'taskStatus', 'status'),
    defineFlag({ en: 'Overdue', es: 'Atrasada' }, (task, { today }) => isTaskOverdue(task, today)),
    defineDecimal({ en: 'Planned area (ha)', es: 'Área planificada (ha)' }, 'plannedHa'),
    defineDecimal(DONE_AREA_HEADERS, 'doneHa'),
    defineDateTime({ en: 'Completed', es: 'Terminada' }, 'completedAt'),
    CREW_COLUMN,
    defineName({ en: 'Assigned to', es: 'Responsable' }, 'assignee'),
    MACHINE_COLUMN,
    IMPLEMENT_COLUMN,
    AUTHOR_COLUMN,
  ],
};

export const progressTable = {
  iteratePages: (reader) =>
    reader.iterateHistory('progressEntry', ['task', 'field', 'plot', 'crew', 'author'], compareLand),
  columns: [
    DATE_COLUMN,
    ...LAND_COLUMNS,
    TASK_COLUMN,
    CREW_COLUMN,
    defineNumber(DONE_AREA_HEADERS, 'ha'),
    defineNumber({ en: 'Workers', es: 'Trabajadores' }, 'workers'),
    defineText(NOTES_HEADERS, 'note'),
    AUTHOR_COLUMN,
  ],
};

export const inputTable = {
  iteratePages: (reader) =>
    reader.iterateHistory('inputApplication', ['task', 'field', 'plot', 'product', 'author'], compareLand),
  columns: [
    DATE_COLUMN,
    ...LAND_COLUMNS,
    TASK_COLUMN,
    defineEnum(STATUS_HEADERS, 'taskStatus', ({ task }) => task?.status),
    defineName(getTypeHeaders('product'), 'product'),
    defineEnum({ en: 'Category', es: 'Categoría' }, 'productCategory', ({ product }) => product?.category),
    defineText({ en: 'Unit', es: 'Unidad' }, ({ product }) => product?.unit),
    defineNumber({ en: 'Rate per ha', es: 'Dosis por ha' }, 'ratePerHa'),
    defineNumber({ en: 'Total quantity', es: 'Cantidad total' }, 'totalQty'),
    defineNumber({ en: 'Applied', es: 'Aplicado' }, (input) => input.task && getAppliedQuantity(input, input.task)),
    defineNumber({ en: 'To apply', es: 'Por aplicar' }, (input) => input.task && getPlannedQuantity(input, input.task)),
    AUTHOR_COLUMN,
  ],
};

export const machineLogTable = {
  // A machine belongs to the organisation, so a log with no task is in the export of every farm.
  async *iteratePages(reader, { farm }) {
    const relations = ['machine', 'task', 'field', 'plot', 'implement', 'author'];
    const compareHours = (first, second) => first.startHours - second.startHours;
    for await (const logs of reader.iterateHistory('machineLog', relations, compareHours)) {
      yield logs
        .filter(({ task }) => !task || task.farmId === farm.id)
        .map((log) => ({ ...summarizeLogs([log]), ...log }));
    }
  },
  columns: [
    DATE_COLUMN,
    MACHINE_COLUMN,
    IMPLEMENT_COLUMN,
    ...LAND_COLUMNS,
    TASK_COLUMN,
    defineNumber({ en: 'Start hour meter (h)', es: 'Horómetro inicial (h)' }, 'startHours'),
    defineNumber({ en: 'End hour meter (h)', es: 'Horómetro final (h)' }, 'endHours'),
    defineDecimal({ en: 'Hours', es: 'Horas' }, 'hours'),
    defineNumber({ en: 'Fuel (L)', es: 'Combustible (L)' }, 'fuelL'),
    defineNumber({ en: 'Area worked (ha)', es: 'Área trabajada (ha)' }, 'haWorked'),
    defineDecimal({ en: 'Performance (ha/h)', es: 'Rendimiento (ha/h)' }, 'haPerHour'),
    AUTHOR_COLUMN,
  ],
};
