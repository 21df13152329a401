import { EXPORTS } from '@zafral/domain/exports/catalog.js';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useFormat } from '../../../services/i18n/index.js';
import { getPeriodRange } from '../../periods/periods.js';

/** The choices of the export screen, and the `request` that they make. A choice that does not apply is remembered. */
export function useExportOptions(today) {
  const { language } = useFormat();
  const [choices, setChoices] = useState(() => ({
    name: 'all',
    format: 'xlsx',
    dates: { period: 'any' },
    // Excel follows the region, not the language: Mexico and Central America write a decimal point.
    decimalSeparator: getLocales()[0].decimalSeparator === ',' ? ',' : '.',
  }));
  const { name, dates, decimalSeparator } = choices;
  const { formats, isDated } = EXPORTS[name];
  const format = formats.includes(choices.format) ? choices.format : formats[0];

  return {
    ...choices,
    format,
    formats,
    isDated,
    updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
    request: {
      name,
      format,
      language,
      ...(isDated && getPeriodRange(dates, today)),
      ...(format === 'csv' && { decimalSeparator }),
    },
  };
}
