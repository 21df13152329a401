import { addDaysToDate } from '@zafral/domain/dates.js';
import { sumDeliveryDays } from '@zafral/domain/harvest/frontProgress.js';
import { listFrontTotals } from '@zafral/domain/harvest/fronts.js';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { useFarm } from '../../farms/hooks/useFarm.js';
import { FarmTabScreen } from '../../farms/ui/FarmTabScreen.js';
import { ActionTiles, Button, Column, Section, useIsDesktop } from '../../ui/index.js';
import { CHART_DAY_COUNT, DailyTonnesChart } from './DailyTonnesChart.js';
import { EmptyList } from './EmptyList.js';
import { ClosedFrontCard, OpenFrontCard } from './FrontCards.js';

const FARM_LINKS = [
  { labelKey: 'plan.title', icon: 'calendar-month-outline', segment: 'cutting-plan' },
  { labelKey: 'season.title', icon: 'chart-bar', segment: 'season' },
  { labelKey: 'imports:deliveries.title', icon: 'file-upload-outline', segment: 'import-tickets' },
];

export function HarvestTab() {
  const { t } = useTranslation('harvest');
  const { id: farmId, timeZone } = useFarm();
  const isDesktop = useIsDesktop();
  const today = useToday(timeZone);
  const fields = useRecords('field', { farmId });
  const fronts = useRecords('harvestFront', { farmId });
  const frontTotals = useMemo(() => listFrontTotals(fronts, fields), [fronts, fields]);
  const recentDays = useMemo(() => {
    // The chart shows while its last day is in the past week, and reaches one more week back from that day.
    const startDate = addDaysToDate(today, -2 * CHART_DAY_COUNT);
    const days = sumDeliveryDays(fields, ({ date }) => date > startDate);
    return days.at(-1)?.date > addDaysToDate(today, -CHART_DAY_COUNT) ? days : [];
  }, [fields, today]);

  const hasFields = fields.length > 0;
  const openCount = fronts.filter(({ status }) => status === 'open').length;
  const newFront = { label: t('front.new'), icon: 'plus', onPress: () => router.push(`/fronts/new?farmId=${farmId}`) };
  const addDelivery = { label: t('delivery.add'), onPress: () => router.push(`/deliveries/new?farmId=${farmId}`) };
  const openPlots = { label: t('noFields.action'), onPress: () => router.navigate(`/farms/${farmId}/plots`) };
  const links = FARM_LINKS.map(({ labelKey, icon, segment }) => ({
    label: t(labelKey),
    icon,
    onPress: () => router.push(`/farms/${farmId}/${segment}`),
  }));

  const dailyChart = <DailyTonnesChart days={recentDays} today={today} />;
  const renderFront = ({ item, index }) =>
    index < openCount ? (
      <Column gap="xs">
        {index === 0 && <Section title={t('tab.open')} action={<Button compact variant="ghost" {...newFront} />} />}
        <OpenFrontCard front={item.front} today={today} />
      </Column>
    ) : (
      <Column>
        {index === openCount && !isDesktop && dailyChart}
        {index === openCount && <Section title={t('tab.closed')} style={{ marginTop: spacing.sm }} />}
        <ClosedFrontCard totals={item} />
      </Column>
    );

  return (
    <FarmTabScreen
      tab="harvest"
      floatingAction={hasFields && (openCount > 0 ? addDelivery : newFront)}
      aside={
        hasFields && (
          <>
            <ActionTiles actions={links} />
            {dailyChart}
          </>
        )
      }
      list={{
        data: frontTotals,
        initialNumToRender: 4,
        keyExtractor: ({ front }) => front.id,
        renderItem: renderFront,
        footer: openCount === fronts.length && !isDesktop && dailyChart,
        empty: (
          <EmptyList
            icon="truck-outline"
            textKey={hasFields ? 'tab.empty' : 'noFields'}
            action={!hasFields && openPlots}
          />
        ),
      }}
    >
      {hasFields && !isDesktop && <ActionTiles actions={links} />}
    </FarmTabScreen>
  );
}
