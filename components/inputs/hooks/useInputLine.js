import { computeLineTotal } from '@zafral/domain/tasks/inputQuantity.js';
import { EMPTY_INPUT_LINE } from '@zafral/domain/tasks/taskForm.js';
import { useFormContext, useWatch } from 'react-hook-form';

/** The state of the form's input line `name`. `scope` is `{areaHa, plannedHa, isSingleField, isFieldChanged}`. */
export function useInputLine(name, scope) {
  const { setValue, clearErrors } = useFormContext();
  const line = { ...EMPTY_INPUT_LINE, ...useWatch({ name }) };
  const isComputable = typeof line.ratePerHa === 'number' && scope.areaHa > 0;
  const computeTotal = (totalBasis) => (isComputable ? computeLineTotal({ ...line, totalBasis }, scope) : null);
  const basis = scope.isSingleField ? line.totalBasis : 'field';
  const total = basis === 'override' ? line.totalQty : computeTotal(basis);
  const offeredBases = scope.plannedHa === scope.areaHa ? ['field'] : ['planned', 'field'];

  function setBasis(totalBasis) {
    setValue(`${name}.totalBasis`, totalBasis);
    setValue(`${name}.totalQty`, null);
    clearErrors(`${name}.totalQty`);
  }

  return {
    line,
    basis,
    total,
    fieldTotal: computeTotal('field'),
    otherBases:
      isComputable && scope.isSingleField ? offeredBases.filter((other) => computeTotal(other) !== total) : [],
    setBasis,
    handleRateChange: () => basis === 'stored' && setBasis('field'),
    handleTotalChange: () => setValue(`${name}.totalBasis`, 'override'),
  };
}
