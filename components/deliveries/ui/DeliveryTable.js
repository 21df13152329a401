import { toTonnes } from '@zafral/domain/weights.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecordsById } from '../../records/hooks/useRecordsById.js';
import { SyncBadge } from '../../sync/ui/SyncBadge.js';
import { Badge, Row, Table, TableTitle } from '../../ui/index.js';
import { DeliveryListFooter } from './DeliveryList.js';

function createDefinition({ t, format: { formatDateTime, formatNumber }, timeZone, fieldsById }) {
  const renderTicket = ({ delivery }) => (
    <TableTitle title={delivery.ticket}>
      <Row gap="xs">
        <SyncBadge typeName="delivery" id={delivery.id} />
        {delivery.isPartialCut && <Badge label={t('delivery.partialCut')} />}
      </Row>
    </TableTitle>
  );
  const weight = { width: 90, isNumeric: true, format: formatNumber };
  const columns = [
    { key: 'ticket', width: 125, getValue: ({ delivery }) => delivery.ticket, render: renderTicket },
    {
      key: 'date',
      width: 185,
      getValue: ({ delivery }) => Date.parse(delivery.date),
      format: (instant) => formatDateTime(instant, timeZone),
    },
    { key: 'field', width: 110, getValue: ({ delivery }) => fieldsById.get(delivery.fieldId)?.name },
    { key: 'truck', width: 100, getValue: ({ delivery }) => delivery.truck },
    { key: 'gross', ...weight, getValue: ({ delivery }) => delivery.grossKg },
    { key: 'tare', ...weight, getValue: ({ delivery }) => delivery.tareKg },
    {
      key: 'net',
      ...weight,
      getValue: ({ delivery }) => delivery.netKg,
      format: (netKg) => formatNumber(toTonnes(netKg), { decimals: 2 }),
    },
  ];
  return {
    columns: columns.map((column) => ({ ...column, label: t(`deliveries.columns.${column.key}`) })),
    rowType: {
      getLabel: ({ delivery }) => t('fields:history.ticket', { ticket: delivery.ticket }),
      getHref: ({ delivery }) => `/deliveries/${delivery.id}/edit`,
    },
  };
}

/** The table of `list`, a result of useDeliveryList. */
export function DeliveryTable({ farm: { id: farmId, timeZone }, list }) {
  const { t } = useTranslation('harvest');
  const format = useFormat();
  const fieldsById = useRecordsById('field', { farmId });
  const definition = useMemo(
    () => createDefinition({ t, format, timeZone, fieldsById }),
    [fieldsById, format, t, timeZone],
  );
  return (
    <Table
      label={t('front.views.deliveries')}
      rows={list.rows}
      defaultSort="-date"
      footer={<DeliveryListFooter list={list} />}
      {...definition}
    />
  );
}
