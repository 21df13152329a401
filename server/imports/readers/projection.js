import { createRuleError } from '@zafral/domain/errors.js';
import proj4 from 'proj4';

export const isKnownProjection = (code) => Boolean(proj4.defs(code));

/** Returns the conversion from `definition`, WKT or an EPSG code, to WGS84 [lng, lat]. */
export function createProjection(definition) {
  try {
    return proj4(definition, 'WGS84').forward;
  } catch (error) {
    // proj4 throws strings as well as Errors.
    const reason = String(error.message ?? error).slice(0, 200);
    throw createRuleError('unknown_projection', 'file', `The projection in the .prj file is not supported: ${reason}`);
  }
}
