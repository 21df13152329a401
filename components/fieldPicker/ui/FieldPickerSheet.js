import { useTranslation } from 'react-i18next';
import { SelectSheet } from '../../ui/index.js';
import { useFieldOptions } from '../hooks/useFieldOptions.js';
import { WholePlotChips } from './WholePlotChips.js';

/** The list behind FieldPicker, ordered from the fix `position`. Mount it only while it is open. */
export function FieldPickerSheet({ title, value, onChange, onClose, isMultiple = false, farmId, fieldIds, position }) {
  const { t } = useTranslation('inspections');
  const { options, plotGroups } = useFieldOptions({ farmId, fieldIds, position });
  const hasPlotChips = isMultiple && plotGroups.length > 0;
  return (
    <SelectSheet
      visible
      isSearchable
      title={title}
      options={options}
      value={value}
      multiple={isMultiple}
      emptyMessage={t('picker.empty')}
      footer={hasPlotChips ? <WholePlotChips plotGroups={plotGroups} value={value ?? []} onChange={onChange} /> : null}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
