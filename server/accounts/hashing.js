import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const SALT_BYTES = 16;
const KEY_BYTES = 32;
const runScrypt = promisify(scrypt);

// NFKC makes a password the same whichever keyboard composed its accents.
const deriveKey = (secret, salt, { N, r, p }) =>
  runScrypt(secret.normalize('NFKC'), salt, KEY_BYTES, { N, r, p, maxmem: 256 * N * r });

/** Hashes a password or a code. The result holds its cost, so hashes stay valid when the configured cost changes. */
export async function hashSecret(secret, cost) {
  const salt = randomBytes(SALT_BYTES);
  const key = await deriveKey(secret, salt, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt.toString('base64url'), key.toString('base64url')].join('$');
}

/** Whether `secret` matches `hash`. With no `hash` it still spends `cost`, so that timing reveals no account. */
export async function verifySecret(secret, hash, cost) {
  if (!hash) {
    await hashSecret(secret, cost);
    return false;
  }
  const [, N, r, p, salt, expectedKey] = hash.split('$');
  const key = await deriveKey(secret, Buffer.from(salt, 'base64url'), { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64url'));
}

/** An unsalted SHA-256 digest, for values that are looked up by their hash. */
export const computeDigest = (value) => createHash('sha256').update(value).digest('base64url');
