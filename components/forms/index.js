export * from './boundInputs.js';
export { DraftNotice, Form, FormError, FormScreen, SubmitButton } from './Form.js';
export { FormSheet } from './FormSheet.js';
export { useDeleteRecord } from './useDeleteRecord.js';
export { SUBMIT_CANCELLED, useDraftForm } from './useDraftForm.js';
export { useSaveAction } from './useSaveAction.js';
