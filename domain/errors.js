/** A refusal by a schema, a rule or a permission. The app translates `code` with the `params` of each detail. */
export class RuleError extends Error {
  constructor({ code, message, details = [] }) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** Builds a RuleError with one detail. `path` is the dotted property that caused it, or '' for the whole record. */
export function createRuleError(code, path, message, params = {}) {
  return new RuleError({ code, message, details: [{ path, code, message, params }] });
}

const FORMAT_CODES = { date: 'invalid_date', datetime: 'invalid_date', email: 'invalid_email' };
const MAXIMUM_CODES = { string: 'too_long', array: 'too_many' };

function classifyMinimum({ origin, minimum, inclusive }) {
  if (origin === 'string' || origin === 'array') {
    if (minimum === 1) return 'required';
    return origin === 'string' ? 'too_short' : 'too_few';
  }
  return inclusive ? 'too_small' : 'not_greater';
}

/**
 * Maps a zod issue, parsed with `reportInput`, to `{code, params}`.
 * A custom check names its own code in the issue's `params.code`.
 */
function classifyIssue(issue) {
  if (issue.code === 'custom') {
    const { code = 'invalid_value', ...params } = issue.params ?? {};
    return { code, params };
  }
  if (issue.code === 'too_small') return { code: classifyMinimum(issue), params: { minimum: Number(issue.minimum) } };
  if (issue.code === 'too_big') {
    return { code: MAXIMUM_CODES[issue.origin] ?? 'too_big', params: { maximum: Number(issue.maximum) } };
  }
  if ((issue.input ?? '') === '') return { code: 'required', params: {} };
  if (issue.expected === 'int') return { code: 'not_integer', params: {} };
  if (issue.expected === 'number') return { code: 'invalid_number', params: {} };
  return { code: FORMAT_CODES[issue.format] ?? 'invalid_value', params: {} };
}

const MAX_DETAIL_COUNT = 50;

export function toErrorDetails(zodError) {
  return zodError.issues
    .slice(0, MAX_DETAIL_COUNT)
    .map((issue) => ({ path: issue.path.join('.'), message: issue.message, ...classifyIssue(issue) }));
}

/** Returns the parsed value, or throws a RuleError with the code `validation_failed`. */
export function parseWithSchema(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  // zod copies its options on each call, which costs as much as a small parse, so only a failure passes them.
  const details = toErrorDetails(schema.safeParse(value, { reportInput: true }).error);
  throw new RuleError({
    code: 'validation_failed',
    message: `${details[0].path || 'value'}: ${details[0].message}`,
    details,
  });
}

/** Returns the result of `action`, or `{error}` when it throws a RuleError. */
export function catchRuleError(action) {
  try {
    return action();
  } catch (error) {
    if (error instanceof RuleError) return { error };
    throw error;
  }
}
