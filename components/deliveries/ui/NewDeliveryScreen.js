import { joinDetails, sortByName } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecords } from '../../../services/records/hooks.js';
import { EmptyList } from '../../harvest/ui/EmptyList.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { Card, ListRow, Screen } from '../../ui/index.js';
import { NewDeliveryForm } from './NewDeliveryForm.js';

function FrontOption({ front }) {
  const { t } = useTranslation('harvest');
  const farm = useRecord('farm', front.farmId);
  return (
    <Card padded={false}>
      <ListRow
        icon="truck-outline"
        title={front.name}
        subtitle={joinDetails([farm?.name, t('fieldCount', { count: front.fieldIds.length })])}
        onPress={() => router.setParams({ frontId: front.id })}
      />
    </Card>
  );
}

function FrontChoice({ fronts, farmId }) {
  const { t } = useTranslation('harvest');
  const newFront = farmId && { label: t('front.new'), onPress: () => router.replace(`/fronts/new?farmId=${farmId}`) };
  return (
    <Screen
      title={t('delivery.add')}
      subtitle={fronts.length > 0 && t('delivery.chooseFront')}
      backHref={farmId ? `/farms/${farmId}/harvest` : '/'}
      list={{
        data: sortByName(fronts),
        renderItem: ({ item }) => <FrontOption front={item} />,
        empty: <EmptyList icon="truck-outline" textKey="delivery.noFront" action={newFront} />,
      }}
    />
  );
}

function ClosedFront({ front }) {
  const { t } = useTranslation('harvest');
  const frontHref = `/fronts/${front.id}`;
  const action = { label: t('delivery.closedFront.action'), onPress: () => router.replace(frontHref) };
  return (
    <Screen title={t('delivery.add')} subtitle={front.name} backHref={frontHref}>
      <EmptyList icon="flag-checkered" tone="neutral" textKey="delivery.closedFront" action={action} />
    </Screen>
  );
}

/** Without `frontId` it takes the only open front of `fieldId`, of `farmId` or of the organisation, or asks for one. */
export function NewDeliveryScreen({ frontId, fieldId, farmId }) {
  const scopeFarmId = useRecord('field', fieldId)?.farmId ?? farmId;
  const farmFronts = useRecords('harvestFront', { status: 'open', ...(scopeFarmId && { farmId: scopeFarmId }) });
  const openFronts = fieldId ? farmFronts.filter(({ fieldIds }) => fieldIds.includes(fieldId)) : farmFronts;
  // Fixed on mount: a front that another phone opens must not replace the form with the choice.
  const [onlyFrontId] = useState(openFronts.length === 1 ? openFronts[0].id : null);
  const front = useRecord('harvestFront', frontId ?? onlyFrontId);

  if (front?.status === 'open')
    return <NewDeliveryForm key={`${front.id}:${fieldId}`} front={front} fieldId={fieldId} />;
  if (front) return <ClosedFront front={front} />;
  if (frontId) return <MissingRecordScreen typeName="harvestFront" />;
  return <FrontChoice fronts={openFronts} farmId={scopeFarmId} />;
}
