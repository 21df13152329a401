import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { EmptyList } from '../../harvest/ui/EmptyList.js';
import { PeriodFilter } from '../../periods/ui/PeriodFilter.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import {
  Banner,
  BarChart,
  ChartCard,
  HeroStats,
  Row,
  Screen,
  Section,
  SegmentedControl,
  SelectFilter,
  Text,
  useIsDesktop,
} from '../../ui/index.js';
import { useCropFormat } from '../hooks/useCropFormat.js';
import { SEASON_PERIODS, SEASON_VIEWS, useSeason } from '../hooks/useSeason.js';
import { CutRow, TotalRow } from './ResultRows.js';

const BEST_GROUP_COUNT = 3;

const setRange = ({ season, period, from, to }) =>
  router.setParams({ season, period, from: from ?? undefined, to: to ?? undefined });

function SeasonSummary({ total }) {
  const { t } = useTranslation('harvest');
  const { formatHectares, formatNumber } = useFormat();
  const { formatDifference } = useCropFormat();
  const notes = [
    total.areaHa > 0 && t('season.harvestedArea', { area: formatHectares(total.areaHa) }),
    total.estimateTonnes && t('season.againstEstimates', { difference: formatDifference(total.estimateDifferencePct) }),
    total.inProgressCount > 0 && t('season.inProgressCount', { count: total.inProgressCount }),
  ];
  return (
    <>
      <HeroStats
        stats={[
          { label: t('delivered'), value: formatNumber(total.tonnes, { maxDecimals: 0 }), unit: 't' },
          { label: t('season.average'), value: formatNumber(total.tPerHa, { decimals: 1 }), unit: 't/ha' },
          { label: t('season.perMonth'), value: formatNumber(total.tPerHaPerMonth, { decimals: 1 }), unit: 't/ha' },
        ]}
      />
      <Text variant="caption" color="onHeroMuted">
        {joinDetails(notes)}
      </Text>
    </>
  );
}

function RatoonTotalsChart({ rows, total }) {
  const { t } = useTranslation('harvest');
  const { formatShortRatoon, formatYield } = useCropFormat();
  const data = rows
    .filter(({ result }) => result.tPerHa !== null)
    .map(({ result }) => ({ label: formatShortRatoon(result.value), value: result.tPerHa }));
  const threshold = {
    value: total.tPerHa,
    tone: 'info',
    label: `${t('season.average')}: ${formatYield(total.tPerHa)}`,
  };
  return (
    <ChartCard title={t('season.ratoonChart')}>
      <BarChart title={t('season.ratoonChart')} unit="t/ha" height={170} data={data} threshold={threshold} />
    </ChartCard>
  );
}

/** The desktop's second column: yield by ratoon, and the best varieties, or the best plots beside the varieties. */
function SeasonBreakdown({ farmId, searchParams, today }) {
  const { t } = useTranslation('harvest');
  const ratoons = useSeason(farmId, { ...searchParams, view: 'ratoon' }, today);
  const property = searchParams.view === 'variety' ? 'plotId' : 'variety';
  const { rows, highestTPerHa } = useSeason(farmId, { ...searchParams, view: property }, today);
  return (
    <>
      <RatoonTotalsChart rows={ratoons.rows} total={ratoons.total} />
      <Section title={t(`season.best.${property}`)}>
        {rows.slice(0, BEST_GROUP_COUNT).map(({ result }) => (
          <TotalRow key={result.value} result={result} property={property} highestTPerHa={highestTPerHa} />
        ))}
      </Section>
    </>
  );
}

function SeasonResults({ farm, searchParams }) {
  const { t } = useTranslation('harvest');
  const { formatMonth } = useFormat();
  const isDesktop = useIsDesktop();
  const today = useToday(farm.timeZone);
  const { filters, seasons, season, total, rows, highestTPerHa } = useSeason(farm.id, searchParams, today);
  const { view } = filters;
  const backHref = `/farms/${farm.id}/harvest`;
  const seasonOptions = seasons.map(({ label, from, to }) => ({
    value: from,
    label: t('season.name', { years: label }),
    description: `${formatMonth(from)} – ${formatMonth(to)}`,
  }));
  const emptyKey = seasons.length > 0 ? 'season.noMatches' : 'season.empty';
  const leaveEmptyState = () => (seasons.length > 0 ? setRange({}) : router.dismissTo(backHref));

  return (
    <Screen
      title={t('season.title')}
      subtitle={farm.name}
      backHref={backHref}
      hero={total.cutCount === 0 || <SeasonSummary total={total} />}
      aside={total.tPerHa !== null && <SeasonBreakdown farmId={farm.id} searchParams={searchParams} today={today} />}
      list={{
        data: rows,
        gap: spacing.sm,
        initialNumToRender: 4,
        keyExtractor: ({ result, field }) => (field ? field.id + result.startDate : `${view}:${result.value}`),
        renderItem: ({ item }) =>
          item.field ? (
            <CutRow row={item} highestTPerHa={highestTPerHa} />
          ) : (
            <TotalRow result={item.result} property={view} highestTPerHa={highestTPerHa} />
          ),
        empty: (
          <EmptyList
            icon="chart-bar"
            textKey={emptyKey}
            action={{ label: t(`${emptyKey}.action`), onPress: leaveEmptyState }}
          />
        ),
      }}
    >
      <SyncBar />
      {seasons.length > 0 && (
        <Row wrap>
          <SelectFilter
            name={t('season.filter')}
            options={seasonOptions}
            value={season ? season.from : null}
            onChange={(value) => setRange({ season: value })}
          />
          <PeriodFilter
            name={t('season.dates')}
            periods={SEASON_PERIODS}
            value={filters}
            today={today}
            onChange={setRange}
          />
        </Row>
      )}
      {total.cutCount > 0 && (
        <SegmentedControl
          aria-label={t('season.view')}
          options={SEASON_VIEWS.map((value) => ({ value, label: t(`season.views.${value}`) }))}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      )}
      {season === seasons[0] && rows[0]?.group === 'finished' && (
        <Banner tone="success" message={t('season.noCandidates')} />
      )}
      {view === 'ratoon' && !isDesktop && total.tPerHa !== null && <RatoonTotalsChart rows={rows} total={total} />}
    </Screen>
  );
}

export function SeasonScreen({ farmId, searchParams }) {
  const farm = useRecord('farm', farmId);
  return farm ? <SeasonResults farm={farm} searchParams={searchParams} /> : <MissingRecordScreen typeName="farm" />;
}
