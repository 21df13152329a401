import { compareValues, joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { getTaskTitle, TASK_TYPE_APPEARANCE } from '../../tasks/index.js';
import { ListRow, Sheet, Text, VirtualList } from '../../ui/index.js';
import { useProduct } from '../hooks/useProduct.js';

function ProductUseRow({ line: { input, task, appliedQty, plannedQty }, onPress }) {
  const { t } = useTranslation('tasks');
  const { formatDate } = useFormat();
  const { formatAmount, formatRate } = useProduct(input.productId);
  const field = useRecord('field', task.fieldId);
  const quantities = [
    appliedQty > 0 && t('inputs.applied', { quantity: formatAmount(appliedQty) }),
    plannedQty > 0 && t('inputs.planned', { quantity: formatAmount(plannedQty) }),
  ];
  return (
    <ListRow
      {...TASK_TYPE_APPEARANCE[task.type]}
      title={joinDetails([field?.name, getTaskTitle(task, t)])}
      subtitle={`${formatDate(input.date)} · ${formatRate(input.ratePerHa)}`}
      onPress={onPress}
    >
      <Text variant="label">{joinDetails(quantities)}</Text>
    </ListRow>
  );
}

/** The tasks behind one `row` of a roll-up, newest first. */
export function ProductUseSheet({ row, onClose }) {
  const { name } = useProduct(row.productId);
  function openTask({ id }) {
    onClose();
    router.push(`/tasks/${id}`);
  }
  return (
    <Sheet visible scroll={false} title={name} onClose={onClose}>
      <VirtualList
        data={[...row.lines].sort((first, second) => compareValues(second.input.date, first.input.date))}
        keyExtractor={({ input }) => input.id}
        renderItem={({ item }) => <ProductUseRow line={item} onPress={() => openTask(item.task)} />}
      />
    </Sheet>
  );
}
