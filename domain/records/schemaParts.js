import { z } from 'zod';
import { isTimeZone } from '../dates.js';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_ARRAY_LENGTH = 200;

// PostgreSQL stores neither NUL nor an unpaired surrogate; with the `u` flag the range matches only unpaired ones.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Options for a zod `refine` whose failure the app translates by `code`. */
export const withCode = (code, message, params) => ({ message, params: { code, ...params } });

const createTextSchema = (maxLength) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      withCode('invalid_text', 'Contains NUL or an unpaired surrogate'),
    );

export const hasSupportedYear = (text) => text >= '1900' && text < '2200';
const YEAR_RANGE = { ...withCode('invalid_date', 'The year must be from 1900 to 2199'), abort: true };

export const idSchema = z.guid().toLowerCase();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH).default('');
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).default('');
export const dateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, YEAR_RANGE);
// ISO 8601 allows a time without seconds and an offset without a colon.
export const offsetDateTimeSchema = z
  .string()
  .overwrite((text) => text.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .check(z.iso.datetime({ offset: true, abort: true }));
const UTC_INSTANT_END = /\.\d{3}Z$/;
export const instantSchema = offsetDateTimeSchema
  .overwrite((text) => (UTC_INSTANT_END.test(text) ? text : new Date(text).toISOString()))
  .refine(hasSupportedYear, YEAR_RANGE);
export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, withCode('invalid_time_zone', 'Not an IANA time zone'));
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const percentageSchema = z.number().min(0).max(100);
export const quantitySchema = z.number().min(0).max(10_000_000);
export const positiveQuantitySchema = z.number().positive().max(10_000_000);
export const countSchema = z.int().min(0).max(1_000_000);
export const flagSchema = z.boolean().default(false);

/** A property that may be null or left out. */
export const allowNull = (schema) => schema.nullable().default(null);

/** Inclusive dates. Null leaves that end open. */
export const dateRangeSchema = z
  .object({ from: allowNull(dateSchema), to: allowNull(dateSchema) })
  .refine(({ from, to }) => !from || !to || from <= to, {
    ...withCode('range_reversed', 'to must not be before from'),
    path: ['to'],
  });

/** An array that may be left out. Its length is checked before its items, so an oversized one is refused quickly. */
export const createListSchema = (itemSchema, maxLength = MAX_ARRAY_LENGTH) =>
  z
    .preprocess((value, context) => {
      if (Array.isArray(value) && value.length > maxLength)
        context.addIssue({ code: 'too_big', origin: 'array', maximum: maxLength, inclusive: true });
      return value;
    }, z.array(itemSchema).max(maxLength))
    .default([]);
