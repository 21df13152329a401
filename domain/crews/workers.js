import { z } from 'zod';
import { MAX_NAME_LENGTH, noteSchema, withCode } from '../records/schemaParts.js';
import { compareNames } from '../text.js';

const LIST_MARKER = /^(\d{1,3}[.)]-?|[-*•])(\s+|$)/;

/** One name per line. Blank lines, and the numbers or bullets of a pasted list, are dropped. */
const parseWorkerNames = (text) =>
  text
    .split(/[\r\n]/)
    .map((line) => line.trim().replace(LIST_MARKER, '').replace(/\s+/g, ' '))
    .filter(Boolean);

export const newWorkersSchema = z.object({
  names: noteSchema
    .transform(parseWorkerNames)
    .refine((names) => names.length > 0, withCode('required', 'names must contain a name'))
    .refine(
      (names) => names.every((name) => name.length <= MAX_NAME_LENGTH),
      withCode('name_line_too_long', `A line of names exceeds ${MAX_NAME_LENGTH} characters`),
    ),
});

/** Active workers first, then by name. */
export const sortWorkers = (workers) =>
  [...workers].sort((first, second) => second.active - first.active || compareNames(first.name, second.name));
