import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../../styles/tokens.js';
import { Card, Column, IconButton, ListRow, Text } from '../../ui/index.js';
import { HarvestProgress } from './HarvestProgress.js';

/** A row of useProgressRows: the heading of a plot, or the card of a field. */
export function ProgressRow({ row: { plot, field, progress }, front }) {
  const { t } = useTranslation('harvest');
  if (plot) {
    return (
      <Column gap={2} style={{ paddingVertical: spacing.sm, paddingHorizontal: spacing.xs }}>
        <Text variant="heading" headingLevel={2}>
          {plot.name}
        </Text>
        <HarvestProgress name={plot.name} progress={progress} />
      </Column>
    );
  }
  const addButton = front.status === 'open' && (
    <IconButton
      icon="truck-plus-outline"
      variant="tonal"
      label={t('delivery.addFor', { name: field.name })}
      onPress={() => router.push(`/deliveries/new?frontId=${front.id}&fieldId=${field.id}`)}
    />
  );
  return (
    <Card padded={false}>
      <ListRow title={field.name} action={addButton} onPress={() => router.push(`/fields/${field.id}`)}>
        <HarvestProgress name={field.name} progress={progress} barHeight={6} />
      </ListRow>
    </Card>
  );
}
