import { findActor } from '../accounts/sessions.js';
import { HttpError } from './HttpError.js';

/** Returns the token of the Authorization header, or undefined. */
export const getBearerToken = (request) => request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

/** Creates the middleware that sets `request.actor = {orgId, memberId, role}`, or answers 401. */
export function createAuthenticator(dependencies) {
  return async (request, _response, next) => {
    request.actor = await findActor(dependencies, getBearerToken(request));
    if (!request.actor) throw new HttpError('unauthorized');
    next();
  };
}
