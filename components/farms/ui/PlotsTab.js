import { sortByName } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecords } from '../../../services/records/hooks.js';
import { LayeredMap } from '../../layers/index.js';
import { Button, EmptyState, Section, TwoPane, useIsDesktop } from '../../ui/index.js';
import { useFarm } from '../hooks/useFarm.js';
import { useLandSummary } from '../hooks/useLandSummary.js';
import { FarmTabScreen } from './FarmTabScreen.js';
import { IrrigationList } from './IrrigationList.js';
import { PlotCard } from './PlotCard.js';

export function PlotsTab() {
  const { t } = useTranslation('farms');
  const isDesktop = useIsDesktop();
  const farm = useFarm();
  const fields = useRecords('field', { farmId: farm.id });
  const plots = useRecords('plot', { farmId: farm.id });
  const sortedPlots = useMemo(() => sortByName(plots), [plots]);
  const summary = useLandSummary(fields);
  const canCreate = useCanWrite('plot', 'create');
  const hasPlots = plots.length > 0;
  const addAction = canCreate && {
    label: t('addPlot'),
    icon: 'plus',
    onPress: () => router.push(`/plots/new?farmId=${farm.id}`),
  };
  const importAction = {
    label: t('imports:fields.title'),
    icon: 'map-plus',
    onPress: () => router.push(`/farms/${farm.id}/import`),
  };

  return (
    <TwoPane asideLabel={t('map')} aside={<LayeredMap farm={farm} fields={fields} style={styles.desktopMap} />}>
      <FarmTabScreen
        tab="plots"
        subtitle={summary}
        floatingAction={hasPlots && !isDesktop && addAction}
        list={{
          data: sortedPlots,
          initialNumToRender: 5,
          renderItem: ({ item }) => <PlotCard plot={item} timeZone={farm.timeZone} />,
          empty: (
            <EmptyState
              icon="view-grid-plus-outline"
              title={t('empty.title')}
              message={t(canCreate ? 'empty.ownerMessage' : 'empty.memberMessage')}
              action={canCreate && importAction}
            >
              {addAction && <Button variant="secondary" {...addAction} />}
            </EmptyState>
          ),
          footer: canCreate && hasPlots && fields.length === 0 && <Button variant="secondary" {...importAction} />,
        }}
      >
        {!isDesktop && <LayeredMap farm={farm} fields={fields} />}
        <IrrigationList fields={fields} />
        {hasPlots && (
          <Section
            title={t('tabs.plots')}
            action={isDesktop && addAction && <Button compact variant="ghost" {...addAction} />}
          />
        )}
      </FarmTabScreen>
    </TwoPane>
  );
}

const styles = StyleSheet.create({
  desktopMap: { flex: 1, borderWidth: 0, borderRadius: 0 },
});
