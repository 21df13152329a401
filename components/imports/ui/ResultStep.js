import { ROW_ACTIONS } from '@zafral/domain/imports/options.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { Button, EmptyState, Section, StatTiles } from '../../ui/index.js';
import { OutcomeRow } from './OutcomeRow.js';
import { getReturnHref, StepScreen } from './StepScreen.js';

export function ResultStep({ flow }) {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormat();
  const { kind, result } = flow;
  const { counts } = result;
  const stats = ROW_ACTIONS.filter((action) => counts[action] > 0).map((action) => ({
    label: t(`filters.${action}`, { count: counts[action] }),
    value: formatNumber(counts[action]),
  }));

  return (
    <StepScreen
      flow={flow}
      step="done"
      list={{
        data: result.rows.filter(({ action }) => action === 'rejected'),
        keyExtractor: ({ index }) => String(index),
        renderItem: ({ item }) => <OutcomeRow row={item} />,
      }}
      footer={
        <>
          <Button label={t(`${kind}.open`)} onPress={() => router.dismissTo(getReturnHref(flow))} />
          <Button variant="ghost" label={t('importAnother')} onPress={flow.pickFile} />
        </>
      }
    >
      <EmptyState
        icon="check-bold"
        title={t(`${kind}.done`, { count: counts.create + counts.update })}
        message={t(`${kind}.doneText`)}
      />
      {stats.length > 1 && <StatTiles stats={stats} />}
      {counts.rejected > 0 && <Section title={t('filters.rejected')} description={t('rejectedText')} />}
    </StepScreen>
  );
}
