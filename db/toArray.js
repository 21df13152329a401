/** Undefined becomes null, so that a missing property matches a null filter. */
export const toArray = (value) => (Array.isArray(value) ? value : [value ?? null]);
