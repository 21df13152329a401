import { sumAreaHa } from '@zafral/domain/fields/fieldLists.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { BoundarySketch } from '../../map/index.js';
import { Card, Column, Icon, ListRow, Row, Text } from '../../ui/index.js';
import { useFrontProgress } from '../hooks/useFrontProgress.js';
import { HarvestProgress } from './HarvestProgress.js';

const openFront = ({ id }) => router.push(`/fronts/${id}`);

export function OpenFrontCard({ front, today, style }) {
  const { t } = useTranslation('harvest');
  const { formatHectares } = useFormat();
  const { fields, progress } = useFrontProgress(front, today);
  return (
    <Card onPress={() => openFront(front)} style={style}>
      <Row gap="md">
        <BoundarySketch fields={fields} size={56} />
        <Column flex gap={2}>
          <Text variant="heading">{front.name}</Text>
          <Text variant="caption" color="muted">
            {`${t('fieldCount', { count: fields.length })} · ${formatHectares(sumAreaHa(fields))}`}
          </Text>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
      <HarvestProgress name={front.name} progress={progress} barHeight={10} />
    </Card>
  );
}

/** `totals` is an entry of listFrontTotals. */
export function ClosedFrontCard({ totals: { front, tonnes, firstDate, lastDate } }) {
  const { t } = useTranslation('harvest');
  const { formatDate, formatDayMonth, formatTonnes } = useFormat();
  return (
    <Card padded={false}>
      <ListRow
        title={front.name}
        subtitle={lastDate ? `${formatDayMonth(firstDate)} – ${formatDate(lastDate)}` : t('deliveries.none')}
        value={formatTonnes(tonnes, { maxDecimals: 0 })}
        onPress={() => openFront(front)}
      />
    </Card>
  );
}
