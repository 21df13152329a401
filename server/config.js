import { X509Certificate, createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';

import express from 'express';
import { z } from 'zod';

import { StartupError } from './runCommand.js';

export const DEFAULT_CONFIG = {
  host: '127.0.0.1',
  port: 3000,
  tls: undefined,
  trustProxy: false,
  publicUrl: undefined,
  weatherUrl: undefined,
  // Origins that may call the API from a browser. The web build under /app has the server's own.
  allowedOrigins: [],
  webDirectory: fileURLToPath(new URL('../dist', import.meta.url)),
  // 16 MB of memory a hash, so that concurrent sign-ins stay within a small server's memory.
  scryptCost: { N: 2 ** 14, r: 8, p: 5 },
};

const toTrustedProxies = (value) => (/^\d+$/.test(value) ? Number(value) : ({ true: 1, false: 0 }[value] ?? value));

function isValidProxySetting(value) {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
}

const hasMailAddress = (sender) => /^(?:[^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/.test(sender);
const webUrlSchema = z.url({ protocol: /^https?$/ }).optional();

/** The schema of each variable, and the description of a valid value that an error line shows. */
const VARIABLES = {
  DATABASE_URL: [z.url({ protocol: /^postgres(ql)?$/ }), 'a URL such as postgres://user:password@host/zafral'],
  MEDIA_DIR: [z.string().transform((directory) => path.resolve(directory)), 'the directory for photo files'],
  SMTP_URL: [z.url({ protocol: /^smtps?$/, hostname: /./ }), 'a URL such as smtps://user:password@host:465'],
  MAIL_FROM: [z.string().refine(hasMailAddress), 'a sender such as "Zafral <zafral@example.com>"'],
  PORT: [z.coerce.number().int().min(0).max(65_535).default(DEFAULT_CONFIG.port), 'an integer from 0 to 65535'],
  TLS_CERT_FILE: [z.string(), 'the path of the PEM certificate chain that belongs to TLS_KEY_FILE'],
  TLS_KEY_FILE: [z.string(), 'the path of the PEM private key that belongs to TLS_CERT_FILE'],
  TRUST_PROXY: [
    z.string().transform(toTrustedProxies).refine(isValidProxySetting).optional(),
    'the number of proxies in front of the server, or their comma-separated addresses or subnets',
  ],
  PUBLIC_URL: [webUrlSchema, 'an http or https URL'],
  WEATHER_URL: [webUrlSchema, 'an http or https URL'],
};

/** Returns the parsed value of the variable `name`. The error never quotes the value, which can hold a password. */
export function readVariable(environment, name) {
  const [schema, description] = VARIABLES[name];
  const value = environment[name]?.trim() || undefined;
  const result = schema.safeParse(value);
  if (!result.success) throw new StartupError(`${name} is ${value ? 'invalid' : 'missing'}: expected ${description}.`);
  return result.data;
}

function readPemFile(environment, name, tlsOption) {
  const filePath = readVariable(environment, name);
  try {
    const pem = readFileSync(filePath);
    createSecureContext({ [tlsOption]: pem });
    return pem;
  } catch (error) {
    throw new StartupError(`${name} is invalid: ${filePath} cannot be read as PEM (${error.code}).`);
  }
}

function readTlsOptions(environment) {
  if (!environment.TLS_CERT_FILE && !environment.TLS_KEY_FILE) return undefined;
  const tls = {
    cert: readPemFile(environment, 'TLS_CERT_FILE', 'cert'),
    key: readPemFile(environment, 'TLS_KEY_FILE', 'key'),
  };
  if (!new X509Certificate(tls.cert).checkPrivateKey(createPrivateKey(tls.key))) {
    throw new StartupError('TLS_KEY_FILE is invalid: the key does not belong to the certificate in TLS_CERT_FILE.');
  }
  return tls;
}

/** Reads the production configuration, and throws a `StartupError` that names the first missing or invalid variable. */
export function readConfig(environment) {
  const config = {
    ...DEFAULT_CONFIG,
    databaseUrl: readVariable(environment, 'DATABASE_URL'),
    mediaDirectory: readVariable(environment, 'MEDIA_DIR'),
    smtpUrl: readVariable(environment, 'SMTP_URL'),
    mailFrom: readVariable(environment, 'MAIL_FROM'),
    port: readVariable(environment, 'PORT'),
    tls: readTlsOptions(environment),
    trustProxy: readVariable(environment, 'TRUST_PROXY') || false,
    publicUrl: readVariable(environment, 'PUBLIC_URL'),
    weatherUrl: readVariable(environment, 'WEATHER_URL'),
  };
  // An undefined host is every interface. Without encryption in transit the server stays on loopback.
  return config.tls || config.trustProxy ? { ...config, host: undefined } : config;
}
