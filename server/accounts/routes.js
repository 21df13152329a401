import {
  accountUpdateSchema,
  codeRequestSchema,
  codeVerificationSchema,
  invitationSchema,
  loginSchema,
  signupSchema,
} from '@zafral/domain/accounts/schemas.js';
import { parseWithSchema } from '@zafral/domain/errors.js';
import { Router } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';

import { getBearerToken } from '../http/authenticate.js';
import { HttpError } from '../http/HttpError.js';
import { parseJsonBody } from '../http/parseJsonBody.js';
import { sendCode } from './codes.js';
import { signInWithCode } from './codeSignIn.js';
import { deleteAccount } from './deleteAccount.js';
import { inviteMember } from './inviteMember.js';
import { logIn, signUp } from './passwordSignIn.js';
import { createRateLimiter } from './rateLimits.js';
import { getOrganization, loadAccount, requireUser, revokeToken } from './sessions.js';
import { updateAccount, updateOrganization } from './settings.js';

const sendCodeRequired = (response) => response.status(202).json({ codeRequired: true });

/** The routes under /auth, which need no token. */
export function createAuthRouter(dependencies) {
  const router = Router();

  router.use(async (request, _response, next) => {
    // The key of an IPv6 client is its subnet, since one client has many addresses.
    await createRateLimiter(dependencies, 'authRequests', ipKeyGenerator(request.ip ?? '')).consumeHit();
    next();
  }, parseJsonBody);

  router.post('/signup', async (request, response) => {
    const session = await signUp(dependencies, parseWithSchema(signupSchema, request.body));
    return session ? response.status(201).json(session) : sendCodeRequired(response);
  });

  router.post('/login', async (request, response) => {
    const session = await logIn(dependencies, parseWithSchema(loginSchema, request.body));
    return session ? response.json(session) : sendCodeRequired(response);
  });

  router.post('/code/request', async (request, response) => {
    await sendCode(dependencies, parseWithSchema(codeRequestSchema, request.body));
    sendCodeRequired(response);
  });

  router.post('/code/verify', async (request, response) => {
    const verification = parseWithSchema(codeVerificationSchema, request.body);
    response.json(await signInWithCode(dependencies, verification, getBearerToken(request)));
  });

  router.post('/logout', async (request, response) => {
    await revokeToken(dependencies.repositories, getBearerToken(request));
    response.sendStatus(204);
  });

  return router;
}

/** The signed-in user's account, their organisation, and invitations. */
export function createAccountRouter(dependencies) {
  const { repositories } = dependencies;
  const router = Router();

  router.get('/account', async ({ actor }, response) => {
    response.json(await loadAccount(repositories, await requireUser(repositories, actor)));
  });

  router.patch('/account', async ({ actor, body }, response) => {
    response.json(await updateAccount(dependencies, actor, parseWithSchema(accountUpdateSchema, body)));
  });

  router.delete('/account', async ({ actor }, response) => {
    await deleteAccount(dependencies, actor);
    // The browser's HTTP cache holds photos.
    response.set('Clear-Site-Data', '"cache"').sendStatus(204);
  });

  router.get('/organization', async ({ actor }, response) => {
    response.json(await getOrganization(repositories, actor.orgId));
  });

  router.patch('/organization', async ({ actor, body }, response) => {
    response.json(await updateOrganization(dependencies, actor, body));
  });

  router.post('/members', async ({ actor, body }, response) => {
    if (actor.role !== 'owner') throw new HttpError('forbidden');
    response.status(201).json(await inviteMember(dependencies, actor, parseWithSchema(invitationSchema, body)));
  });

  return router;
}
