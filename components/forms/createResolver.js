import { zodResolver } from '@hookform/resolvers/zod';
import { parseWithSchema, RuleError } from '@zafral/domain/errors.js';
import { z } from 'zod';

/** The error path of a detail that concerns no single input. */
const FORM_ERROR_PATH = 'wholeForm';

/** Wraps `schema` so that each issue carries its translated message: zodResolver drops an issue's code parameters. */
export function createResolver(schema, getErrorMessage) {
  return zodResolver(
    z.any().transform((values, context) => {
      try {
        return parseWithSchema(schema, values);
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        for (const detail of error.details) {
          context.addIssue({
            code: 'custom',
            path: (detail.path || FORM_ERROR_PATH).split('.'),
            message: getErrorMessage(detail),
          });
        }
        return z.NEVER;
      }
    }),
  );
}

/** Flattens react-hook-form's nested `errors` to `[{path, message}]`. */
export function listErrors(errors, parentPath = []) {
  return Object.entries(errors).flatMap(([key, error]) => {
    if (!error) return [];
    const path = key === 'root' ? parentPath : [...parentPath, key];
    return typeof error.message === 'string'
      ? [{ path: path.join('.'), message: error.message }]
      : listErrors(error, path);
  });
}
