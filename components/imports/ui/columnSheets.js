import { ratoonSchema } from '@zafral/domain/fields/baseline.js';
import { rowSpacingSchema } from '@zafral/domain/records/types/land.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useVarietyOptions } from '../../fields/hooks/useVarietyOptions.js';
import { bindInput, FormDateInput, FormNumberInput, FormSelect, FormSheet, FormTextField } from '../../forms/index.js';
import { ListGroup, Text } from '../../ui/index.js';
import { COLUMN_PROPERTIES, NO_COLUMN, useColumnForm } from '../hooks/useColumnForm.js';
import { OptionRow } from './OptionRow.js';

const FormOptionRow = bindInput(OptionRow);

export function ColumnSheet({ flow, onClose }) {
  const { t } = useTranslation('imports');
  const form = useColumnForm(flow);
  const columnMapping = useWatch({ control: form.control, name: 'columnMapping' });
  const properties = COLUMN_PROPERTIES[flow.kind];
  const columnOptions = [
    { value: NO_COLUMN, label: t('columns.none') },
    ...flow.preview.columnNames.map((name) => ({ value: name, label: name })),
  ];
  return (
    <FormSheet
      needsNetwork
      form={form}
      title={t('settings.columns')}
      submitLabel={t('columns.apply')}
      onClose={onClose}
    >
      <Text color="muted">{t('columns.text')}</Text>
      <ListGroup>
        {properties.map((property) => (
          <FormOptionRow
            key={property}
            name={`columnMapping.${property}`}
            title={t(`properties.${property}`)}
            options={columnOptions}
            {...(columnMapping[property] === NO_COLUMN ? { icon: 'minus', tone: 'neutral' } : { icon: 'check' })}
          />
        ))}
      </ListGroup>
    </FormSheet>
  );
}

export function MissingValuesSheet({ flow, onClose }) {
  const { t } = useTranslation('imports');
  const form = useColumnForm(flow);
  const dateInput = [FormDateInput, { timeZone: flow.farm.timeZone }];
  const defaultInputs = {
    plot: [FormTextField],
    field: [FormTextField],
    truck: [FormTextField],
    variety: [FormSelect, { options: useVarietyOptions(), allowFreeText: true }],
    date: dateInput,
    plantingDate: dateInput,
    lastCutDate: dateInput,
    ratoon: [FormNumberInput, { isInteger: true, max: ratoonSchema.maxValue }],
    rowSpacingM: [FormNumberInput, { unit: 'm', max: rowSpacingSchema.maxValue }],
  };

  function renderDefaultInput(property) {
    const [Input, inputProps] = defaultInputs[property];
    return (
      <Input
        key={property}
        optional
        name={`defaultValues.${property}`}
        label={t(`properties.${property}`)}
        {...inputProps}
      />
    );
  }

  return (
    <FormSheet
      needsNetwork
      form={form}
      title={t('settings.missingValues')}
      submitLabel={t('columns.apply')}
      onClose={onClose}
    >
      <Text color="muted">{t(`${flow.kind}.missingText`)}</Text>
      {COLUMN_PROPERTIES[flow.kind].filter((property) => defaultInputs[property]).map(renderDefaultInput)}
    </FormSheet>
  );
}
