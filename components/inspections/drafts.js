const DRAFT_KEY_PATTERN = /^inspection-(new|edit)-?(.*)$/;

export function getDraftKey({ inspectionId, fieldId }) {
  if (inspectionId) return `inspection-edit-${inspectionId}`;
  return fieldId ? `inspection-new-${fieldId}` : 'inspection-new';
}

export function getDraftHref(draftKey) {
  const [, mode, id] = DRAFT_KEY_PATTERN.exec(draftKey);
  if (mode === 'edit') return `/inspections/${id}/edit`;
  return id ? `/inspections/new?fieldId=${id}` : '/inspections/new';
}

/** A draft is obsolete once the field or the inspection through which its form opens has been deleted. */
export async function isDraftObsolete(store, draftKey) {
  const [, mode, id] = DRAFT_KEY_PATTERN.exec(draftKey);
  if (!id || store.state.getState().isDownloading) return false;
  const records = await store.queryRecords(mode === 'edit' ? 'inspection' : 'field', { where: { id } });
  return records.length === 0;
}
