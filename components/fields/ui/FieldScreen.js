import { getCaneAgeDays } from '@zafral/domain/fields/cropCycle.js';
import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { useStatusColor } from '../../farms/hooks/useStatusColor.js';
import { CandelillaTrend } from '../../layers/index.js';
import { FieldMiniMap } from '../../map/index.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { RatoonChart } from '../../seasons/ui/RatoonChart.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { ActionMenu, ChipGroup, goBack, HeroStats, Screen, Section, useIsDesktop } from '../../ui/index.js';
import { HISTORY_ENTRY_TYPES } from '../historyEntryTypes.js';
import { useFieldHistory } from '../hooks/useFieldHistory.js';
import { useFieldMenu } from '../hooks/useFieldMenu.js';
import { FieldActions } from './FieldActions.js';
import { FieldBadges } from './FieldBadges.js';
import { FieldFacts } from './FieldFacts.js';
import { HistoryEntry } from './HistoryEntry.js';
import { HistoryFooter } from './HistoryFooter.js';
import { StageTimeline } from './StageTimeline.js';

function FieldSummary({ field, today }) {
  const { t } = useTranslation('fields');
  const { formatNumber } = useFormat();
  const ageDays = getCaneAgeDays(field, today);
  return (
    <>
      <FieldBadges field={field} today={today} isCompact={false} />
      <HeroStats
        stats={[
          { label: t('farms:stats.area'), value: formatNumber(field.areaHa, { decimals: 2 }), unit: 'ha' },
          { label: t('age'), value: formatNumber(ageDays), unit: ageDays !== null && t('dayUnit', { count: ageDays }) },
        ]}
      />
    </>
  );
}

function FieldDetail({ field }) {
  const { t } = useTranslation('fields');
  const isDesktop = useIsDesktop();
  const today = useToday(field.timeZone);
  const farm = useRecord('farm', field.farmId);
  const plot = useRecord('plot', field.plotId);
  const getStatusColor = useStatusColor(today);
  const [historyTypeName, setHistoryTypeName] = useState(null);
  const history = useFieldHistory(field, today, historyTypeName);
  const backHref = `/plots/${field.plotId}`;
  const menuActions = useFieldMenu(field, () => goBack(backHref));
  const filterOptions = [
    { value: null, label: t('history.filters.all') },
    ...Object.keys(HISTORY_ENTRY_TYPES).map((value) => ({ value, label: t(`history.filters.${value}`) })),
  ];
  const overview = (
    <>
      <FieldMiniMap field={field} color={getStatusColor(field)} />
      <StageTimeline field={field} today={today} />
      <FieldFacts field={field} today={today} />
      <RatoonChart field={field} />
    </>
  );

  return (
    <Screen
      title={field.name}
      subtitle={joinDetails([farm?.name, plot?.name])}
      backHref={backHref}
      hero={<FieldSummary field={field} today={today} />}
      actions={<ActionMenu title={field.name} actions={menuActions} />}
      floatingAction={{
        label: t('inspect'),
        icon: HISTORY_ENTRY_TYPES.inspection.icon,
        onPress: () => router.push(`/inspections/new?fieldId=${field.id}`),
      }}
      aside={overview}
      list={{
        data: history.entries,
        gap: 0,
        renderItem: ({ item }) => <HistoryEntry entry={item} today={today} findRecord={history.findRecord} />,
        footer: <HistoryFooter history={history} />,
      }}
    >
      <SyncBar />
      <FieldActions field={field} />
      {!isDesktop && overview}
      <CandelillaTrend field={field} today={today} />
      <Section title={t('history.title')}>
        <ChipGroup
          scroll
          aria-label={t('history.filter')}
          options={filterOptions}
          value={historyTypeName}
          onChange={setHistoryTypeName}
        />
      </Section>
    </Screen>
  );
}

export function FieldScreen({ fieldId }) {
  const field = useRecord('field', fieldId);
  return field ? <FieldDetail field={field} /> : <MissingRecordScreen typeName="field" />;
}
