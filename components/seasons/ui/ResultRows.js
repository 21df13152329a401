import { REPLANT_SHORTFALL_PCT } from '@zafral/domain/harvest/replanting.js';
import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { Badge, Card, Column, ProgressBar, Row, Section, Text } from '../../ui/index.js';
import { useCropFormat } from '../hooks/useCropFormat.js';
import { RowFigure } from './RowFigure.js';

/** The figures of a cut or of a total. Its bar is its yield, on a scale that ends at `highestTPerHa`. */
function ResultRow({ title, detailLines, result, highestTPerHa, tone = 'success', badges = [], onPress }) {
  const { t } = useTranslation('harvest');
  const { formatNumber, formatTonnes } = useFormat();
  const { formatDifference, formatYield } = useCropFormat();
  const { tonnes, tPerHa, tPerHaPerMonth, estimateTonnes, estimateDifferencePct, isInProgress } = result;
  const estimate = formatTonnes(estimateTonnes, { maxDecimals: 0 });
  const figures = isInProgress
    ? [estimateTonnes && t('season.estimated', { estimate })]
    : [
        tPerHaPerMonth && t('season.monthlyYield', { value: formatNumber(tPerHaPerMonth, { decimals: 1 }) }),
        estimateTonnes
          ? t('season.againstEstimate', { difference: formatDifference(estimateDifferencePct), estimate })
          : t('plan.basis.none'),
      ];

  return (
    <Card onPress={onPress} style={{ gap: spacing.sm }}>
      <Row align="flex-start">
        <Column flex gap={2}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="muted">
            {detailLines.map(joinDetails).join('\n')}
          </Text>
        </Column>
        <RowFigure value={formatYield(tPerHa)} caption={formatTonnes(tonnes, { maxDecimals: 0 })} />
      </Row>
      <View aria-hidden>
        <ProgressBar percent={(100 * tPerHa) / highestTPerHa} tone={tone} />
      </View>
      {figures.some(Boolean) && (
        <Text variant="caption" color="muted">
          {joinDetails(figures)}
        </Text>
      )}
      {badges.length > 0 && (
        <Row wrap gap={6}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const GROUP_TONES = { replant: 'warning', finished: 'success', inProgress: 'neutral' };
const IN_PROGRESS_BADGE = { tone: 'info', icon: 'truck' };

export function CutRow({ row: { result, field, reasons, group, heading }, highestTPerHa }) {
  const { t } = useTranslation('harvest');
  const { formatDate, formatHectares, formatNumber, formatPercent } = useFormat();
  const { formatAgeMonths, formatRatoon } = useCropFormat();
  const plot = useRecord('plot', field.plotId);
  const reasonBadges = reasons.map(({ reason, shortfallPct }) => ({
    tone: 'warning',
    icon: 'trending-down',
    label: t(`season.reasons.${reason}`, { percent: formatPercent(shortfallPct, { maxDecimals: 0 }) }),
  }));
  return (
    <Column>
      {heading && (
        <Section
          title={`${t(`season.groups.${group}`)} (${formatNumber(heading.count)})`}
          description={t(`season.groupNotes.${group}`, REPLANT_SHORTFALL_PCT)}
          style={{ marginTop: spacing.sm }}
        />
      )}
      <ResultRow
        title={joinDetails([field.name, plot?.name])}
        detailLines={[
          [result.variety, result.ratoon !== null && formatRatoon(result.ratoon), formatHectares(result.areaHa)],
          [formatDate(result.startDate), result.ageDays && formatAgeMonths(result.ageDays)],
        ]}
        result={result}
        highestTPerHa={highestTPerHa}
        tone={GROUP_TONES[group]}
        badges={result.isInProgress ? [{ ...IN_PROGRESS_BADGE, label: t('season.inProgress') }] : reasonBadges}
        onPress={() => router.push(`/fields/${field.id}`)}
      />
    </Column>
  );
}

/** The total of the cuts whose `property` is `result.value`. */
export function TotalRow({ result, property, highestTPerHa }) {
  const { t } = useTranslation('harvest');
  const { formatHectares } = useFormat();
  const { formatRatoon } = useCropFormat();
  const { value, cutCount, inProgressCount, areaHa } = result;
  const plot = useRecord('plot', property === 'plotId' ? value : null);
  const inProgressBadge = { ...IN_PROGRESS_BADGE, label: t('season.inProgressCount', { count: inProgressCount }) };
  return (
    <ResultRow
      title={property === 'ratoon' ? formatRatoon(value) : (plot?.name ?? (value || t('fields:facts.notRecorded')))}
      detailLines={[[t('season.cutCount', { count: cutCount }), areaHa > 0 && formatHectares(areaHa)]]}
      result={result}
      highestTPerHa={highestTPerHa}
      badges={inProgressCount > 0 ? [inProgressBadge] : []}
      onPress={plot && (() => router.push(`/plots/${plot.id}`))}
    />
  );
}
