export { getCurrentFieldTitle, getFieldNameParams } from './fieldNames.js';
export { useCurrentField } from './hooks/useCurrentField.js';
export { useFormatDistance } from './hooks/useFormatDistance.js';
export { FieldPicker, FormFieldPicker } from './ui/FieldPicker.js';
export { FieldPickerSheet } from './ui/FieldPickerSheet.js';
