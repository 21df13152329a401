import { listFieldsToIrrigate } from '@zafral/domain/fields/fieldLists.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../services/records/hooks.js';
import { Badge, Row } from '../../ui/index.js';
import { LandCard } from './LandCard.js';

export function PlotCard({ plot, timeZone }) {
  const { t } = useTranslation('farms');
  const fields = useRecords('field', { plotId: plot.id });
  const pestHighCount = fields.filter((field) => field.pestHigh).length;
  const irrigationCount = listFieldsToIrrigate(fields).length;
  return (
    <LandCard title={plot.name} fields={fields} timeZone={timeZone} onPress={() => router.push(`/plots/${plot.id}`)}>
      <Row wrap gap={6}>
        {plot.code ? <Badge label={plot.code} /> : null}
        {pestHighCount > 0 && <Badge tone="danger" icon="bug" label={t('pestHighCount', { total: pestHighCount })} />}
        {irrigationCount > 0 && (
          <Badge tone="info" icon="water" label={t('irrigationCount', { total: irrigationCount })} />
        )}
      </Row>
    </LandCard>
  );
}
