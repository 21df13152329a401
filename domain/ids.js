import { v5 as createNameBasedUuid } from 'uuid';

// Stored ids depend on this namespace: it must never change.
const ID_NAMESPACE = '6f1d0c52-7a0e-4c0b-9a55-3c1b8e2f7d41';

/** Returns the same UUID for the same `parts` on every device. */
export const deriveId = (...parts) => createNameBasedUuid(parts.join('/'), ID_NAMESPACE);

export const getFieldPlanId = (fieldId) => deriveId('fieldPlan', fieldId);
