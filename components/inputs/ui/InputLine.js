import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { spacing } from '../../../styles/tokens.js';
import { bindInput, FormNumberInput, FormSelect } from '../../forms/index.js';
import { useCatalogOptions } from '../../resources/hooks/useCatalogOptions.js';
import { Button, Card, IconButton, InputPair, NumberInput, Row } from '../../ui/index.js';
import { useInputLine } from '../hooks/useInputLine.js';
import { useProduct } from '../hooks/useProduct.js';

// No rate in tonnes per hectare reaches 1,000, so '1.250' is always a decimal.
const MAX_RATE_BY_UNIT = { t: 999 };

/** Writes the override, and shows `total`, which is computed until there is one. */
const FormTotalInput = bindInput(function TotalInput({ total, ...inputProps }) {
  return <NumberInput {...inputProps} value={total} />;
});

export function InputLine({ name, scope, onRemove }) {
  const { t } = useTranslation('tasks');
  const { formatHectares } = useFormat();
  const { line, basis, total, fieldTotal, otherBases, setBasis, handleRateChange, handleTotalChange } = useInputLine(
    name,
    scope,
  );
  const product = useProduct(line.productId);
  const productOptions = useCatalogOptions('product', line.productId);

  function getTotalHint() {
    if (total === null)
      return fieldTotal !== null && t('inputs.blankTotal', { quantity: product.formatAmount(fieldTotal) });
    if (basis === 'planned') return t('inputs.forArea', { area: formatHectares(scope.plannedHa) });
    if (basis === 'override') return t('inputs.overridden');
    return total === fieldTotal ? t('inputs.forArea', { area: formatHectares(scope.areaHa) }) : t('inputs.earlierArea');
  }

  return (
    <Card role="group" aria-label={product.name}>
      <Row gap={0} align="flex-start">
        <FormSelect
          name={`${name}.productId`}
          label={t('inputs.product')}
          options={productOptions}
          emptyMessage={t('form.emptyCatalog')}
          style={styles.product}
        />
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('inputs.remove', { name: product.name })}
          onPress={onRemove}
          style={styles.remove}
        />
      </Row>
      <InputPair>
        <FormNumberInput
          name={`${name}.ratePerHa`}
          label={t('inputs.rate')}
          unit={product.rateUnit}
          max={MAX_RATE_BY_UNIT[product.unit]}
          onChange={handleRateChange}
        />
        <FormTotalInput
          name={`${name}.totalQty`}
          label={t('inputs.total')}
          unit={product.unit}
          total={total}
          hint={getTotalHint()}
          disabled={!scope.isSingleField}
          selectTextOnFocus
          onChange={handleTotalChange}
        />
      </InputPair>
      {otherBases.map((otherBasis) => (
        <Button
          key={otherBasis}
          compact
          variant="secondary"
          label={t(`inputs.useBasis.${otherBasis}`)}
          onPress={() => setBasis(otherBasis)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  product: { flex: 1 },
  remove: { marginTop: spacing.xl + spacing.xs, marginRight: -spacing.md },
});
