import { InspectionRow, IrrigationRow, PestRow } from './ui/FieldRows.js';
import { FrontRow, TodayTaskRow } from './ui/WorkRows.js';

/** By list name, the component that renders an `item` of useTodayLists. */
export const TODAY_LISTS = {
  inspections: InspectionRow,
  due: TodayTaskRow,
  overdue: TodayTaskRow,
  pests: PestRow,
  irrigation: IrrigationRow,
  harvest: FrontRow,
};

/** By role, the lists that Home previews and those whose figures its hero shows, in order. */
export const ROLE_LAYOUTS = {
  technician: {
    listNames: ['inspections', 'due', 'overdue', 'pests', 'irrigation'],
    figureNames: ['inspections', 'pests', 'irrigation'],
  },
  supervisor: {
    listNames: ['due', 'overdue', 'harvest', 'irrigation', 'pests'],
    figureNames: ['due', 'overdue', 'harvest'],
  },
  owner: {
    listNames: ['harvest', 'due', 'overdue', 'pests', 'irrigation', 'inspections'],
    figureNames: ['harvest', 'due', 'overdue', 'pests', 'irrigation', 'inspections'],
  },
};

export const getListHref = (listName) => `/today?list=${listName}`;
