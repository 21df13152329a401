import { sumAreaHa } from '@zafral/domain/fields/fieldLists.js';
import { sumBy } from '@zafral/domain/numbers.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { useDeliveryList } from '../../deliveries/hooks/useDeliveryList.js';
import { DeliveryListFooter, DeliveryListRow } from '../../deliveries/ui/DeliveryList.js';
import { DeliveryTable } from '../../deliveries/ui/DeliveryTable.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import {
  ActionMenu,
  Badge,
  ChartCard,
  goBack,
  HeroStats,
  Row,
  Screen,
  SearchField,
  SegmentedControl,
  Toolbar,
  useIsDesktop,
} from '../../ui/index.js';
import { useFrontMenu } from '../hooks/useFrontMenu.js';
import { useFrontDays, useFrontProgress } from '../hooks/useFrontProgress.js';
import { useProgressRows } from '../hooks/useProgressRows.js';
import { DailyTonnesChart } from './DailyTonnesChart.js';
import { EmptyList } from './EmptyList.js';
import { HarvestProgress } from './HarvestProgress.js';
import { ProgressRow } from './ProgressRow.js';

const STATUS_BADGES = { open: { tone: 'success', icon: 'truck' }, closed: { icon: 'flag-checkered' } };

function FrontSummary({ front, fields, days }) {
  const { t } = useTranslation('harvest');
  const { formatNumber } = useFormat();
  const tonnes = sumBy(days, (day) => day.tonnes);
  const deliveryCount = sumBy(days, (day) => day.deliveryCount);
  return (
    <>
      <Row>
        <Badge {...STATUS_BADGES[front.status]} label={t(`vocabulary:frontStatus.${front.status}`)} />
      </Row>
      <HeroStats
        stats={[
          { label: t('delivered'), value: formatNumber(tonnes, { maxDecimals: tonnes < 1000 ? 1 : 0 }), unit: 't' },
          { label: t('front.deliveryCountLabel', { count: deliveryCount }), value: formatNumber(deliveryCount) },
          { label: t('farms:stats.area'), value: formatNumber(sumAreaHa(fields), { decimals: 2 }), unit: 'ha' },
        ]}
      />
    </>
  );
}

function FrontDetail({ front, farm, view, isSorted }) {
  const { t } = useTranslation('harvest');
  const isDesktop = useIsDesktop();
  const today = useToday(farm.timeZone);
  const { fields, progress } = useFrontProgress(front, today);
  const progressRows = useProgressRows(farm.id, { fields, progress });
  const days = useFrontDays(front);
  const showsDeliveries = view === 'deliveries';
  const deliveryList = useDeliveryList(front, days, { isEnabled: showsDeliveries, isSorted });
  const backHref = `/farms/${farm.id}/harvest`;
  const menuActions = useFrontMenu(front, { hasDeliveries: days.length > 0, onDeleted: () => goBack(backHref) });
  const addDelivery = { label: t('delivery.add'), onPress: () => router.push(`/deliveries/new?frontId=${front.id}`) };
  const lists = {
    fields: {
      data: progressRows,
      renderItem: ({ item }) => <ProgressRow row={item} front={front} />,
      empty: <EmptyList icon="vector-polygon" textKey="front.empty" action={menuActions[0]} />,
    },
    deliveries: {
      data: deliveryList.rows,
      renderItem: ({ item }) => <DeliveryListRow row={item} timeZone={farm.timeZone} />,
      footer: <DeliveryListFooter list={deliveryList} />,
    },
  };
  const progressCard = (
    <ChartCard title={t('progress.title')}>
      <HarvestProgress name={front.name} progress={progress} barHeight={12} />
    </ChartCard>
  );
  const dailyChart = days.length > 0 && <DailyTonnesChart days={days} today={today} />;

  return (
    <Screen
      title={front.name}
      subtitle={farm.name}
      backHref={backHref}
      hero={<FrontSummary front={front} fields={fields} days={days} />}
      actions={<ActionMenu title={front.name} actions={menuActions} />}
      floatingAction={front.status === 'open' && fields.length > 0 && addDelivery}
      list={{ ...lists[view], gap: spacing.sm, initialNumToRender: 5 }}
      table={showsDeliveries && <DeliveryTable farm={farm} list={deliveryList} />}
      aside={
        !showsDeliveries && (
          <>
            {progressCard}
            {dailyChart}
          </>
        )
      }
    >
      <SyncBar />
      {!isDesktop && progressCard}
      <Toolbar>
        <SegmentedControl
          aria-label={t('front.view')}
          options={Object.keys(lists).map((value) => ({ value, label: t(`front.views.${value}`) }))}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
        {showsDeliveries && !isDesktop && dailyChart}
        {showsDeliveries && days.length > 0 && (
          <SearchField
            label={t('deliveries.search')}
            value={deliveryList.searchText}
            onChange={deliveryList.setSearchText}
          />
        )}
      </Toolbar>
    </Screen>
  );
}

export function FrontScreen({ frontId, view, isSorted }) {
  const front = useRecord('harvestFront', frontId);
  const farm = useRecord('farm', front?.farmId);
  if (!farm) return <MissingRecordScreen typeName="harvestFront" />;
  return (
    <FrontDetail
      key={frontId}
      front={front}
      farm={farm}
      isSorted={isSorted}
      view={view === 'deliveries' ? view : 'fields'}
    />
  );
}
