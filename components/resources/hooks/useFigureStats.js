import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';

const FIGURE_UNITS = {
  totalHa: 'ha',
  haPerWorkedDay: 'ha',
  haPerWorkerDay: 'ha',
  remainingHa: 'ha',
  hourMeter: 'h',
  hours: 'h',
  haWorked: 'ha',
  haPerHour: 'ha/h',
  fuelL: 'L',
  fuelLPerHour: 'L/h',
  fuelLPerHa: 'L/ha',
};

/** Returns `buildStats(figures, names)`: the props of a Stat for each named figure. A null figure shows as a dash. */
export function useFigureStats() {
  const { t } = useTranslation('resources');
  const { formatNumber } = useFormat();
  return (figures, names = Object.keys(figures)) =>
    names.map((name) => ({
      label: t(`figures.${name}`, { count: figures[name] ?? 0 }),
      value: formatNumber(figures[name]),
      unit: figures[name] === null ? undefined : FIGURE_UNITS[name],
    }));
}
