import {
  getIncidencePct,
  getNymphsPerStem,
  isPestHigh,
  PEST_HIGH_DAMAGE_GRADE,
  PEST_HIGH_INCIDENCE_PCT,
} from '@zafral/domain/inspections/findings.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { Column, Icon, ResultCard, Row, Text } from '../../ui/index.js';

const STATUS_APPEARANCE = {
  incomplete: { tone: 'neutral', icon: 'counter' },
  low: { tone: 'success', icon: 'check-circle' },
  high: { tone: 'danger', icon: 'alert' },
};

/** The figures of a candelilla `sample`; dashes while it is null. */
export function CandelillaResult({ sample }) {
  const { t } = useTranslation('inspections');
  const { formatNumber, formatPercent } = useFormat();
  const stats = [
    { label: t('candelilla.incidence'), value: formatPercent(sample && getIncidencePct(sample)) },
    { label: t('candelilla.nymphsPerStem'), value: formatNumber(sample && getNymphsPerStem(sample)) },
  ];
  const status = sample ? (isPestHigh(sample) ? 'high' : 'low') : 'incomplete';
  const { tone, icon } = STATUS_APPEARANCE[status];
  return (
    <ResultCard stats={stats} tone={tone}>
      <Row align="flex-start">
        <Icon name={icon} size={20} color={tone} />
        <Column flex gap={0}>
          <Text variant="label" color={tone}>
            {t(`candelilla.status.${status}`)}
          </Text>
          <Text variant="caption" color="muted">
            {t('candelilla.threshold', { incidence: PEST_HIGH_INCIDENCE_PCT, grade: PEST_HIGH_DAMAGE_GRADE })}
          </Text>
        </Column>
      </Row>
    </ResultCard>
  );
}
