import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { getAppliedQuantity } from '@zafral/domain/tasks/inputRollUp.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormNumberInput, FormSheet, useDraftForm } from '../../forms/index.js';
import { useProduct } from '../../inputs/hooks/useProduct.js';
import { Text } from '../../ui/index.js';

const totalsSchema = z.object({
  totals: z.array(RECORD_TYPES.inputApplication.schema.shape.totalQty.pipe(z.number())),
});

function TotalInput({ input, index }) {
  const { t } = useTranslation('tasks');
  const { name, unit, formatAmount } = useProduct(input.productId);
  return (
    <FormNumberInput
      name={`totals.${index}`}
      label={name}
      unit={unit}
      hint={t('close.plannedTotal', { quantity: formatAmount(input.totalQty) })}
    />
  );
}

/** Shows the totals scaled to the done area. `onAnswer` receives the confirmed totals, or null. */
export function CloseSheet({ aggregate: { task, inputs }, onAnswer }) {
  const { t } = useTranslation('tasks');
  const form = useDraftForm({
    schema: totalsSchema,
    defaultValues: { totals: inputs.map((input) => getAppliedQuantity(input, task)) },
    onSubmit: ({ totals }) => onAnswer(totals),
  });
  return (
    <FormSheet form={form} title={t('close.action')} submitLabel={t('close.confirm')} onClose={() => onAnswer(null)}>
      <Text>
        {t('close.message', { doneHa: task.doneHa, plannedHa: task.plannedHa })}
        {inputs.length > 0 && ` ${t('close.totalsMessage')}`}
      </Text>
      {inputs.map((input, index) => (
        <TotalInput key={index} input={input} index={index} />
      ))}
    </FormSheet>
  );
}
