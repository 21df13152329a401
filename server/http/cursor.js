import { HttpError } from './HttpError.js';

/** Encodes a position in a listing as text that is opaque to clients and safe in a URL. */
export const encodeCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

/** Returns the position in `cursor`, or throws `invalid_cursor` when it does not match the zod `schema`. */
export function decodeCursor(schema, cursor) {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (cause) {
    throw new HttpError('invalid_cursor', [], { cause });
  }
}
