import { toTonnes } from '@zafral/domain/weights.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord, useRecords, useStoredRecord } from '../../../services/records/hooks.js';
import { FormScreen } from '../../forms/index.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { ReadOnlyScreen } from '../../records/ui/ReadOnlyScreen.js';
import { goBack, IconButton } from '../../ui/index.js';
import { useEditDeliveryForm } from '../hooks/useDeliveryForms.js';
import { useRecentDeliveries } from '../hooks/useRecentDeliveries.js';
import { DeliveryInputs } from './DeliveryInputs.js';

const getListHref = (front) => `/fronts/${front.id}?view=deliveries`;

function EditDeliveryForm({ delivery, front, field }) {
  const { t } = useTranslation('harvest');
  const backHref = getListHref(front);
  const { form, deleteDelivery } = useEditDeliveryForm({ delivery, front, onDone: () => goBack(backHref) });
  const recentDeliveries = useRecentDeliveries(front).records;
  const openFronts = useRecords('harvestFront', { farmId: front.farmId, status: 'open' });
  const fieldIds = useMemo(
    () => [field.id, ...[front, ...openFronts].flatMap((anyFront) => anyFront.fieldIds)],
    [field.id, front, openFronts],
  );
  return (
    <FormScreen
      form={form}
      title={t('delivery.edit')}
      subtitle={front.name}
      backHref={backHref}
      actions={<IconButton icon="trash-can-outline" label={t('delivery.delete')} onPress={deleteDelivery} />}
    >
      <DeliveryInputs
        front={front}
        timeZone={field.timeZone}
        deliveryId={delivery.id}
        recentDeliveries={recentDeliveries}
        fieldProps={{ fieldIds, hint: t('delivery.moveHint') }}
      />
    </FormScreen>
  );
}

function DeliveryDetail({ delivery, front, field }) {
  const { t } = useTranslation('harvest');
  const { formatDateTime, formatNumber, formatQuantity } = useFormat();
  return (
    <ReadOnlyScreen
      title={t('fields:history.ticket', { ticket: delivery.ticket })}
      subtitle={front.name}
      backHref={getListHref(front)}
      resultTitle={delivery.isPartialCut && t('delivery.partialCut')}
      stats={[{ label: t('delivery.net'), value: formatNumber(toTonnes(delivery.netKg)), unit: 't' }]}
      facts={[
        [t('vocabulary:recordType.field'), field.name],
        [t('delivery.date'), formatDateTime(delivery.date, field.timeZone)],
        [t('delivery.truck'), delivery.truck || t('fields:facts.notRecorded')],
        [t('delivery.gross'), formatQuantity(delivery.grossKg, 'kg')],
        [t('delivery.tare'), formatQuantity(delivery.tareKg, 'kg')],
      ]}
    />
  );
}

export function EditDeliveryScreen({ deliveryId }) {
  const { record: delivery, ...queryState } = useStoredRecord('delivery', deliveryId);
  const front = useRecord('harvestFront', delivery?.frontId);
  const field = useRecord('field', delivery?.fieldId);
  const DeliveryView = useCanWrite('delivery', 'update', delivery) ? EditDeliveryForm : DeliveryDetail;
  if (!front || !field) return <MissingRecordScreen typeName="delivery" {...queryState} />;
  return <DeliveryView key={deliveryId} delivery={delivery} front={front} field={field} />;
}
