import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { Column, Icon, ProgressBar, Row, Text } from '../../ui/index.js';

const getPrecision = (tonnes) => ({ maxDecimals: tonnes < 100 ? 1 : 0 });

/** The tonnes and bar of `progress` (see computeFrontProgress) for the field, plot or front called `name`. */
export function HarvestProgress({ name, progress, barHeight }) {
  const { t } = useTranslation('harvest');
  const { formatNumber, formatPercent, formatTonnes } = useFormat();
  const { netTonnes, estimateTonnes, progressPct, otherTonnes } = progress;
  if (progressPct === null) {
    return (
      <Text variant="caption" color="muted">
        {t('progress.noEstimate', { tonnes: formatTonnes(netTonnes) })}
      </Text>
    );
  }

  const isOver = progressPct > 100;
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Text variant="caption" color="muted" style={{ flex: 1 }}>
          {t('progress.tonnes', {
            delivered: formatNumber(netTonnes, getPrecision(netTonnes)),
            estimated: formatTonnes(estimateTonnes, getPrecision(estimateTonnes)),
          })}
        </Text>
        {isOver && <Icon name="alert" size={16} color="warning" />}
        <Text variant="label" color={isOver ? 'warning' : 'text'}>
          {formatPercent(progressPct)}
        </Text>
      </Row>
      <ProgressBar percent={progressPct} height={barHeight} label={t('progress.label', { name })} />
      {otherTonnes > 0 && (
        <Text variant="small" color="muted">
          {t('progress.otherTonnes', { tonnes: formatTonnes(otherTonnes) })}
        </Text>
      )}
    </Column>
  );
}
