import { extendObject } from '../collections.js';
import { createRuleError } from '../errors.js';
import { delivery, harvestFront } from './types/harvest.js';
import { farm, field, plot } from './types/land.js';
import { machine, machineLog } from './types/machinery.js';
import { alert, inspection, photo } from './types/monitoring.js';
import { conflict, member, organization } from './types/organization.js';
import { calendarItem, fieldPlan, planTemplate } from './types/planning.js';
import { crew, implement, product, worker } from './types/resources.js';
import { inputApplication, progressEntry, task } from './types/work.js';
import { yieldEstimate } from './types/yieldEstimate.js';

/** Every record type by name. Each comes after the types that it refers to. */
export const RECORD_TYPES = {
  organization,
  member,
  farm,
  plot,
  field,
  crew,
  worker,
  machine,
  implement,
  product,
  planTemplate,
  fieldPlan,
  harvestFront,
  task,
  calendarItem,
  alert,
  conflict,
  inspection,
  photo,
  yieldEstimate,
  progressEntry,
  inputApplication,
  machineLog,
  delivery,
};

export function getRecordType(name) {
  if (typeof name === 'string' && Object.hasOwn(RECORD_TYPES, name)) return RECORD_TYPES[name];
  throw createRuleError('invalid_value', 'recordType', 'recordType is not a known record type');
}

/** Adds the properties that depend on the date, such as a field's stage. */
export function presentRecord(typeName, record, now) {
  const { present } = RECORD_TYPES[typeName];
  return record && present ? extendObject(record, present(record, now)) : record;
}
