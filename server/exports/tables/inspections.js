import { FINDING_LISTS } from '@zafral/domain/inspections/findingLists.js';
import { getIncidencePct, getNymphsPerStem, isPestHigh } from '@zafral/domain/inspections/findings.js';
import { getPickListLabel, VOCABULARIES } from '@zafral/domain/vocabulary/pickLists.js';

import {
  AUTHOR_COLUMN,
  DATE_HEADERS,
  defineDateTime,
  defineDecimal,
  defineEnum,
  defineFlag,
  defineNumber,
  defineText,
  LAND_COLUMNS,
  NOTES_HEADERS,
  PEST_HIGH_HEADERS,
  PRIORITY_HEADERS,
} from './columns.js';

const NUMBER_FORMATS = { en: new Intl.NumberFormat('en'), es: new Intl.NumberFormat('es') };

/** Cells read 'Itchgrass (High, 30%); Purslane (Low, 5%)'. */
function defineFindings(headers, listProperty) {
  const { pickList, nameProperty, percentageProperty } = FINDING_LISTS[listProperty];
  function formatFinding(finding, language) {
    const name = getPickListLabel(pickList, finding[nameProperty], language);
    const percentage = percentageProperty ? `, ${NUMBER_FORMATS[language].format(finding[percentageProperty])}%` : '';
    return `${name} (${VOCABULARIES[language].severity[finding.severity]}${percentage})`;
  }
  return defineText(headers, (inspection, { language }) =>
    inspection[listProperty].map((finding) => formatFinding(finding, language)).join('; '),
  );
}

const readSample =
  (getValue) =>
  ({ candelilla }) =>
    candelilla && getValue(candelilla);

export const inspectionTable = {
  iteratePages: (reader) => reader.iterateHistory('inspection', ['field', 'plot', 'author']),
  columns: [
    defineDateTime(DATE_HEADERS, 'at'),
    ...LAND_COLUMNS,
    defineNumber({ en: 'Stems sampled', es: 'Tallos muestreados' }, (row) => row.candelilla?.stemsSampled),
    defineNumber({ en: 'Stems with spittle', es: 'Tallos con salivazo' }, (row) => row.candelilla?.stemsWithSpittle),
    defineDecimal({ en: 'Candelilla incidence (%)', es: 'Incidencia de candelilla (%)' }, readSample(getIncidencePct)),
    defineNumber({ en: 'Nymphs', es: 'Ninfas' }, (row) => row.candelilla?.nymphs),
    defineDecimal({ en: 'Nymphs per stem', es: 'Ninfas por tallo' }, readSample(getNymphsPerStem)),
    defineNumber({ en: 'Adults per trap', es: 'Adultos por trampa' }, (row) => row.candelilla?.adultsPerTrap),
    defineNumber({ en: 'Damage grade (1–5)', es: 'Grado de daño (1–5)' }, (row) => row.candelilla?.damageGrade),
    defineFlag(PEST_HIGH_HEADERS, readSample(isPestHigh)),
    defineNumber({ en: 'Leaf rolling (0–3)', es: 'Enrollamiento (0–3)' }, (row) => row.waterStress?.leafRolling),
    defineEnum(
      { en: 'Soil moisture', es: 'Humedad del suelo' },
      'soilMoisture',
      (row) => row.waterStress?.soilMoisture,
    ),
    defineText({ en: 'Wilting starts at', es: 'Hora de marchitez' }, (row) => row.waterStress?.wiltingHour),
    defineEnum(PRIORITY_HEADERS, 'priority', (row) => row.waterStress?.priority),
    defineFindings({ en: 'Weeds', es: 'Malezas' }, 'weeds'),
    defineFindings({ en: 'Pests', es: 'Plagas' }, 'pests'),
    defineFindings({ en: 'Diseases', es: 'Enfermedades' }, 'diseases'),
    defineText(NOTES_HEADERS, 'notes'),
    defineNumber({ en: 'Latitude', es: 'Latitud' }, 'lat'),
    defineNumber({ en: 'Longitude', es: 'Longitud' }, 'lng'),
    defineDecimal({ en: 'GPS accuracy (m)', es: 'Precisión del GPS (m)' }, 'accuracyM'),
    AUTHOR_COLUMN,
  ],
};
