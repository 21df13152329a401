const createEditRoute = (segment) => (record) => `/${segment}/${record.id}/edit`;
const getCalendarRoute = ({ fieldId }) => `/fields/${fieldId}/calendar`;

const EDIT_ROUTES = {
  farm: createEditRoute('farms'),
  plot: createEditRoute('plots'),
  field: createEditRoute('fields'),
  crew: createEditRoute('crews'),
  machine: createEditRoute('machines'),
  implement: createEditRoute('implements'),
  product: createEditRoute('products'),
  planTemplate: createEditRoute('templates'),
  harvestFront: createEditRoute('fronts'),
  task: createEditRoute('tasks'),
  inspection: createEditRoute('inspections'),
  delivery: createEditRoute('deliveries'),
  worker: ({ crewId }) => `/crews/${crewId}`,
  fieldPlan: getCalendarRoute,
  calendarItem: getCalendarRoute,
  yieldEstimate: ({ id, fieldId }) => `/fields/${fieldId}/estimate?estimateId=${id}`,
  progressEntry: createEditRoute('progress-entries'),
  inputApplication: ({ taskId }) => `/tasks/${taskId}/edit`,
  machineLog: createEditRoute('machine-logs'),
};

/** Returns the route of the screen that edits `record`, or null when its type has none. */
export const getEditRoute = (typeName, record) => EDIT_ROUTES[typeName]?.(record) ?? null;
