import {
  accountUpdateSchema,
  codeRequestSchema,
  codeVerificationSchema,
  invitationSchema,
  loginSchema,
  signupSchema,
} from '@zafral/domain/accounts/schemas.js';
import { LANGUAGES } from '@zafral/domain/records/enums.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { z } from 'zod';

import { describeOperation, referToSchema } from '../openapi/describeOperation.js';
import { createPatchSchema } from '../records/schemas.js';

const organizationSchema = referToSchema('organization');
const accountSchema = z.object({
  member: RECORD_TYPES.member.recordSchema.extend({ language: z.enum(LANGUAGES), isEmailVerified: z.boolean() }),
  organization: organizationSchema,
});
const sessionSchema = accountSchema.extend({ token: z.string() });
const codeRequiredSchema = z.object({ codeRequired: z.literal(true) });

const describeAuthPath = (id, summary, body, responses) => ({
  post: describeOperation({ id, summary, tag: 'auth', isPublic: true, body, responses }),
});
const describeAccountOperation = (id, summary, responses, body) =>
  describeOperation({ id, summary, tag: 'account', body, responses });

export const describeAccountPaths = () => ({
  '/auth/signup': describeAuthPath('signUp', 'Create an organisation and its owner', signupSchema, {
    201: sessionSchema,
    202: codeRequiredSchema,
  }),
  '/auth/login': describeAuthPath('logIn', 'Sign in with a password', loginSchema, {
    200: sessionSchema,
    202: codeRequiredSchema,
  }),
  '/auth/code/request': describeAuthPath('requestCode', 'Mail a one-time code', codeRequestSchema, {
    202: codeRequiredSchema,
  }),
  '/auth/code/verify': describeAuthPath('verifyCode', 'Sign in with a code', codeVerificationSchema, {
    200: sessionSchema,
  }),
  '/auth/logout': { post: describeAccountOperation('logOut', 'Revoke the token', { 204: null }) },
  '/account': {
    get: describeAccountOperation('getAccount', 'Get the account', { 200: accountSchema }),
    patch: describeAccountOperation('updateAccount', 'Change the account', { 200: accountSchema }, accountUpdateSchema),
    delete: describeAccountOperation('deleteAccount', 'Delete the account and its personal data', { 204: null }),
  },
  '/organization': {
    get: describeAccountOperation('getOrganization', 'Get the organisation', { 200: organizationSchema }),
    patch: describeAccountOperation(
      'updateOrganization',
      'Change the organisation',
      { 200: organizationSchema },
      createPatchSchema(RECORD_TYPES.organization),
    ),
  },
  '/members': {
    post: describeAccountOperation(
      'inviteMember',
      'Invite a member',
      { 201: referToSchema('member') },
      invitationSchema,
    ),
  },
});
