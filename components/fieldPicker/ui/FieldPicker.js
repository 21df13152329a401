import { sumAreaHa } from '@zafral/domain/fields/fieldLists.js';
import { joinDetails } from '@zafral/domain/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from '../../../services/device/usePosition.js';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { bindInput } from '../../forms/index.js';
import { InputFrame, PickerButton } from '../../ui/InputFrame.js';
import { useIsScreenFocused } from '../../ui/navigation.js';
import { useCandidateFields } from '../hooks/useCandidateFields.js';
import { FieldPickerSheet } from './FieldPickerSheet.js';

function useSelectionText(fieldIds) {
  const { t } = useTranslation('inspections');
  const { formatHectares } = useFormat();
  const fields = useCandidateFields({ fieldIds });
  const plot = useRecord('plot', fields[0]?.plotId);
  if (fields.length === 0) return '';
  const names = fields.length === 1 ? [fields[0].name, plot?.name] : [t('picker.fieldCount', { count: fields.length })];
  return joinDetails([...names, formatHectares(sumAreaHa(fields))]);
}

/**
 * A searchable field input, nearest first. `value` is a field id, or with `isMultiple` an array of them.
 * `farmId` and `fieldIds` narrow the choice. It uses an existing location permission and never asks for one.
 */
export function FieldPicker({
  label,
  value,
  onChange,
  isMultiple = false,
  farmId,
  fieldIds,
  hint,
  error,
  optional,
  disabled,
  style,
}) {
  const { t } = useTranslation('inspections');
  const [isOpen, setIsOpen] = useState(false);
  const { position } = usePosition({ shouldPrompt: false, isEnabled: useIsScreenFocused() && !disabled });
  const text = useSelectionText(isMultiple ? (value ?? []) : [value]);
  const title = label ?? t(isMultiple ? 'picker.fields' : 'picker.field');

  return (
    <InputFrame label={title} hint={hint} error={error} optional={optional} style={style}>
      <PickerButton
        label={title}
        text={text}
        placeholder={t(isMultiple ? 'picker.chooseFields' : 'picker.chooseField')}
        icon="chevron-down"
        hasError={Boolean(error)}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        onClear={optional ? () => onChange(isMultiple ? [] : null) : undefined}
      />
      {isOpen && (
        <FieldPickerSheet
          title={title}
          value={value}
          isMultiple={isMultiple}
          farmId={farmId}
          fieldIds={fieldIds}
          position={position}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </InputFrame>
  );
}

export const FormFieldPicker = bindInput(FieldPicker);
