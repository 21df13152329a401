// The bodies of the account requests, shared by the app's forms and the server.
import { z } from 'zod';
import { LANGUAGES, ROLES } from '../records/enums.js';
import { nameSchema, optionalNameSchema, withCode } from '../records/schemaParts.js';
import { normalizeName } from '../text.js';

export const DEFAULT_LANGUAGE = 'en';
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
// Accepts letters of any script, as in "peña@cañaveral.example", and nothing that is syntax in a mail header.
const EMAIL_PATTERN =
  /^[^\0- \x7f"(),:;<>@[\\\]\ud800-\udfff]+@(?:[a-z0-9\u00c0-\ud7ff-]+\.)+[a-z0-9\u00c0-\ud7ff-]{2,}$/;

const emailSchema = z
  .string()
  .overwrite(normalizeName)
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email({ pattern: EMAIL_PATTERN }));
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .refine(
    (code) => code.length === CODE_LENGTH && /^\d+$/.test(code),
    withCode('invalid_code', `A code has ${CODE_LENGTH} digits`),
  );

const languageSchema = z.enum(LANGUAGES).optional();
const omittableNameSchema = optionalNameSchema.unwrap().optional();

export const signupSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  organizationName: nameSchema,
  name: omittableNameSchema,
  language: languageSchema,
});

// A password that is too short is wrong like any other, so it gets the same reply.
export const loginSchema = z.object({ email: emailSchema, password: z.string().min(1).max(MAX_PASSWORD_LENGTH) });

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: passwordSchema.optional(),
  name: omittableNameSchema,
  organizationName: omittableNameSchema,
  declineInvite: z.boolean().optional(),
});

export const accountUpdateSchema = z.object({
  name: omittableNameSchema,
  language: languageSchema,
  email: emailSchema.optional(),
});

export const invitationSchema = z.object({ email: emailSchema, role: z.enum(ROLES) });
