import { joinDetails } from '@zafral/domain/text.js';
import { toTonnes } from '@zafral/domain/weights.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { EmptyList } from '../../harvest/ui/EmptyList.js';
import { SyncBadge } from '../../sync/ui/SyncBadge.js';
import { Badge, Button, Card, ErrorState, ListRow, Row, Skeleton, Text } from '../../ui/index.js';

/** A row of useDeliveryList. */
export function DeliveryListRow({ row: { delivery, day }, timeZone }) {
  const { t } = useTranslation('harvest');
  const { formatDate, formatNumber, formatTime, formatTonnes } = useFormat();
  const field = useRecord('field', delivery.fieldId);
  return (
    <>
      {day && (
        <Row wrap justify="space-between" style={{ padding: spacing.xs, paddingVertical: spacing.sm }}>
          <Text variant="label" headingLevel={3}>
            {formatDate(day.date)}
          </Text>
          {day.deliveryCount > 0 && (
            <Text variant="caption" color="muted">
              {t('daily.total', { count: day.deliveryCount, tonnes: formatTonnes(day.tonnes) })}
            </Text>
          )}
        </Row>
      )}
      <Card padded={false}>
        <ListRow
          title={t('fields:history.ticket', { ticket: delivery.ticket })}
          subtitle={joinDetails([formatTime(delivery.date, timeZone), field?.name, delivery.truck])}
          trailing={<Text variant="bodyStrong">{formatTonnes(toTonnes(delivery.netKg), { decimals: 2 })}</Text>}
          hasChevron={false}
          onPress={() => router.push(`/deliveries/${delivery.id}/edit`)}
        >
          <Text variant="caption" color="muted">
            {t('deliveries.weights', { gross: formatNumber(delivery.grossKg), tare: formatNumber(delivery.tareKg) })}
          </Text>
          {delivery.isPartialCut && <Badge label={t('delivery.partialCut')} />}
          <SyncBadge typeName="delivery" id={delivery.id} />
        </ListRow>
      </Card>
    </>
  );
}

export function DeliveryListFooter({ list: { rows, isLoading, error, searchText, loadEarlier } }) {
  const { t } = useTranslation('harvest');
  if (error) return <ErrorState error={error} />;
  if (isLoading) return <Skeleton count={2} />;
  if (rows.length === 0) {
    return <EmptyList icon="truck-outline" textKey={searchText ? 'deliveries.noMatches' : 'deliveries.empty'} />;
  }
  return (
    loadEarlier && <Button variant="ghost" icon="history" label={t('deliveries.loadEarlier')} onPress={loadEarlier} />
  );
}
