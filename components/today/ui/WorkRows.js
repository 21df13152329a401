import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { spacing } from '../../../styles/tokens.js';
import { useDistinctFarm } from '../../farms/hooks/useDistinctFarm.js';
import { OpenFrontCard } from '../../harvest/ui/FrontCards.js';
import { AddProgressButton, TaskRow } from '../../tasks/index.js';
import { Badge, Button, Row, Stat } from '../../ui/index.js';

export function TodayTaskRow({ item: task }) {
  return <TaskRow task={task} action={<AddProgressButton task={task} />} />;
}

export function FrontRow({ item: { front, today, tonnes, deliveryCount } }) {
  const { t } = useTranslation('today');
  const { formatNumber } = useFormat();
  const farmName = useDistinctFarm(front.farmId)?.name;
  return (
    <>
      <OpenFrontCard front={front} today={today} style={styles.front} />
      <Row wrap justify="space-between" style={styles.footer}>
        <Stat
          value={formatNumber(tonnes, { maxDecimals: 1 })}
          unit="t"
          label={t('deliveriesToday', { count: deliveryCount })}
          caption={farmName}
        />
        {front.status === 'open' ? (
          <Button
            compact
            variant="secondary"
            icon="plus"
            label={t('harvest:delivery.add')}
            aria-label={t('addDeliveryTo', { name: front.name })}
            onPress={() => router.push(`/deliveries/new?frontId=${front.id}`)}
          />
        ) : (
          <Badge icon="flag-checkered" label={t('frontClosed')} style={styles.closed} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  front: { boxShadow: 'none', outlineOffset: -2 },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  closed: { alignSelf: 'center' },
});
