// The files that a farm exports, shared by the server and the export screen.
import { normalizeSearchText } from '../text.js';

const TABLE_FORMATS = ['xlsx', 'csv'];
const MAX_FILE_NAME_PART_LENGTH = 40;

const defineExport = (en, es, options) => ({ titles: { en, es }, formats: TABLE_FORMATS, isDated: true, ...options });

/** By name, `{titles, formats, isDated}`. A title also names a sheet, so it has at most 27 characters. */
export const EXPORTS = {
  all: defineExport('Everything', 'Todo', { formats: ['xlsx'] }),
  fields: defineExport('Fields', 'Tablones', { formats: [...TABLE_FORMATS, 'kml', 'geojson'], isDated: false }),
  inspections: defineExport('Inspections', 'Monitoreos'),
  tasks: defineExport('Tasks', 'Labores'),
  'progress-entries': defineExport('Progress', 'Avances'),
  'input-applications': defineExport('Inputs', 'Insumos'),
  'machine-logs': defineExport('Machine hours', 'Horas de máquina'),
  'yield-estimates': defineExport('Estimates', 'Estimados'),
  deliveries: defineExport('Deliveries', 'Entregas'),
  'season-results': defineExport('Season results', 'Resultados de zafra'),
};

export const MEDIA_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  geojson: 'application/geo+json',
  kml: 'application/vnd.google-earth.kml+xml',
};

const listAsciiWords = (text) =>
  normalizeSearchText(text)
    .slice(0, MAX_FILE_NAME_PART_LENGTH)
    .match(/[a-z\d]+/g) ?? [];

/** Joins the truthy `parts` into a name, without extension, that every file system and HTTP header accepts. */
export const buildFileStem = (parts) => parts.filter(Boolean).flatMap(listAsciiWords).join('-');

/** Names the file by farm, content and dates: the requested range, which ends `today` when it is open. */
export function buildExportFileName(farm, { name, format, language, from, to }, today) {
  const { titles, isDated } = EXPORTS[name];
  return `${buildFileStem([farm.name, titles[language], ...(isDated ? [from, to ?? today] : [today])])}.${format}`;
}
