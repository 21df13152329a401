import { getAppliedQuantity } from '@zafral/domain/tasks/inputRollUp.js';
import { joinDetails } from '@zafral/domain/text.js';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section, Text } from '../../ui/index.js';
import { useProduct } from '../hooks/useProduct.js';

function InputRow({ input, task }) {
  const { t } = useTranslation('tasks');
  const { name, formatAmount, formatRate } = useProduct(input.productId);
  const appliedQty = getAppliedQuantity(input, task);
  const isPartlyApplied = appliedQty > 0 && appliedQty < input.totalQty;
  const details = [
    formatRate(input.ratePerHa),
    isPartlyApplied && t('inputs.applied', { quantity: formatAmount(appliedQty) }),
  ];
  return (
    <ListRow
      icon="flask-outline"
      tone="neutral"
      title={name}
      subtitle={joinDetails(details)}
      trailing={<Text variant="bodyStrong">{formatAmount(input.totalQty)}</Text>}
    />
  );
}

export function TaskInputs({ task, inputs }) {
  const { t } = useTranslation('tasks');
  return (
    <Section title={t('inputs.title')}>
      <ListGroup>
        {inputs.map((input) => (
          <InputRow key={input.id} input={input} task={task} />
        ))}
      </ListGroup>
    </Section>
  );
}
