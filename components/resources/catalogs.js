import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';

export const CATALOG_APPEARANCE = {
  crew: { icon: 'account-group', tone: 'success' },
  machine: { icon: 'tractor', tone: 'warning' },
  implement: { icon: 'rake', tone: 'warning' },
  product: { icon: 'flask-outline', tone: 'info' },
};

/** Returns the route of a catalogue's list, followed by `segments`. */
export const getCatalogHref = (typeName, ...segments) => ['', RECORD_TYPES[typeName].collection, ...segments].join('/');
