import { splitIntoBatches } from '@zafral/domain/collections.js';
import sharp from 'sharp';
import { storePhoto } from '../../server/photos/storePhoto.js';
import { applyChanges } from '../../server/records/applyChanges.js';
import { createMemberAccount, createOwnerAccount } from '../accounts.js';
import { generateEmail } from '../startTemporaryServer.js';
import { seedAlerts } from './alerts.js';
import { drawPhoto } from './drawPhoto.js';
import { generateDemoData } from './generateDemoData.js';
import { DEMO_LOGINS } from './logins.js';

const ORGANIZATION_NAME = 'Agrícola Los Llanos';
const CHANGES_PER_TRANSACTION = 5000;

// Browser tests seed the same pictures many times in one process.
const imagePromises = new Map();

function renderPhoto(subject, seed, width) {
  const key = `${subject}/${seed}/${width}`;
  if (!imagePromises.has(key))
    imagePromises.set(
      key,
      sharp(Buffer.from(drawPhoto(subject, seed)))
        .resize({ width })
        .jpeg()
        .toBuffer(),
    );
  return imagePromises.get(key);
}

/** Returns `DEMO_LOGINS` with unique addresses, for one more organisation on the same server. */
export const generateLogins = () => DEMO_LOGINS.map((login) => ({ ...login, email: generateEmail(login.role) }));

/** Creates an organisation with no farm. Resolves to a session by role, each with its `email` and `password`. */
export async function createDemoAccounts(dependencies, { logins = DEMO_LOGINS, language = 'en' } = {}) {
  const accounts = {};
  for (const { role, ...login } of logins) {
    const session = await (accounts.owner
      ? createMemberAccount(dependencies, accounts.owner, { ...login, language, role })
      : createOwnerAccount(dependencies, { ...login, language, organizationName: ORGANIZATION_NAME }));
    accounts[role] = { ...session, email: login.email, password: login.password };
  }
  return accounts;
}

export async function seedChanges({ repositories, clock }, actor, changes) {
  for (const batch of splitIntoBatches(changes, CHANGES_PER_TRANSACTION)) {
    await repositories.runTransaction((transaction) =>
      applyChanges(transaction, { actor, changes: batch, source: 'system', now: clock.now() }),
    );
  }
}

/** Writes `generateDemoData(options)` and its alerts to the organisation of `accounts`. Resolves to its `exampleIds`. */
export async function seedRecords(dependencies, accounts, { photoWidthPx, ...options } = {}) {
  const { batches, photos, exampleIds } = generateDemoData({
    now: dependencies.clock.now(),
    assigneeId: accounts.supervisor.member.id,
    ...options,
  });
  for (const { role, changes } of batches) await seedChanges(dependencies, accounts[role].actor, changes);
  for (const [index, { subject, values }] of photos.entries()) {
    await storePhoto(dependencies, accounts.technician.actor, values, await renderPhoto(subject, index, photoWidthPx));
  }
  await seedAlerts(dependencies, accounts.owner.actor);
  return exampleIds;
}

/** Creates the demo organisation with `DEMO_LOGINS`, unless one of those logins exists. */
export async function seedDemo(dependencies) {
  const users = await Promise.all(
    DEMO_LOGINS.map(({ email }) => dependencies.repositories.accounts.findUserByEmail(email)),
  );
  if (!users.some(Boolean)) await seedRecords(dependencies, await createDemoAccounts(dependencies));
}
