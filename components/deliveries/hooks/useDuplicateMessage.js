import { normalizeName } from '@zafral/domain/text.js';
import { toTonnes } from '@zafral/domain/weights.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord, useRecordQuery } from '../../../services/records/hooks.js';

/** Describes the delivery, other than `deliveryId`, that has `ticket` on the front; undefined when there is none. */
export function useDuplicateMessage({ frontId, deliveryId, ticket }) {
  const { t } = useTranslation('harvest');
  const { formatDateTime, formatTonnes } = useFormat();
  const ticketKey = normalizeName(ticket);
  const { records } = useRecordQuery('delivery', ticketKey ? { where: { frontId, ticketKey } } : null);
  const duplicate = records.find(({ id }) => id !== deliveryId);
  const field = useRecord('field', duplicate?.fieldId);
  if (!field) return undefined;
  return t('delivery.duplicate', {
    ticket: duplicate.ticket,
    tonnes: formatTonnes(toTonnes(duplicate.netKg)),
    field: field.name,
    date: formatDateTime(duplicate.date, field.timeZone),
  });
}
