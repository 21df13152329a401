import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEFAULT_CONFIG } from '../server/config.js';
import { createLogger } from '../server/logger.js';
import { createMediaStore } from '../server/photos/createMediaStore.js';
import { createPushService } from '../server/push/createPushService.js';
import { startServer } from '../server/startServer.js';
import { createMemberAccount, createOwnerAccount } from './accounts.js';
import { createFixedWeatherSource } from './fakes/createFixedWeatherSource.js';
import { createRecordingMailer } from './fakes/createRecordingMailer.js';
import { createRecordingPushService } from './fakes/createRecordingPushService.js';
import { createSettableClock } from './fakes/createSettableClock.js';

export const TEST_PASSWORD = 'test-password';
const TEST_SCRYPT_COST = { N: 16, r: 8, p: 1 };

export const generateEmail = (prefix = 'user') => `${prefix}-${randomUUID()}@example.com`;

/**
 * Serves `repositories` on a free loopback port, with the mail, push and weather fakes, a settable clock, a temporary
 * media directory and no scheduled jobs. `overrides` replaces dependencies, and its `config` is merged.
 * Returns the dependencies together with `url`, `stop()` and two account helpers.
 */
export async function startTemporaryServer(repositories, { config, ...overrides } = {}) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'zafral-media-'));
  const { clock = createSettableClock() } = overrides;
  const dependencies = {
    repositories,
    mailer: createRecordingMailer(),
    pushService: createRecordingPushService({ delegate: createPushService(repositories, clock) }),
    weatherSource: createFixedWeatherSource(clock),
    mediaStore: createMediaStore(mediaDirectory),
    clock,
    logger: createLogger({ level: 'error' }),
    config: { ...DEFAULT_CONFIG, port: 0, scryptCost: TEST_SCRYPT_COST, mediaDirectory, ...config },
    ...overrides,
  };
  const server = await startServer(dependencies, []);
  const createCredentials = (role) => ({ email: generateEmail(role), password: TEST_PASSWORD, language: 'en' });

  return {
    ...dependencies,
    dependencies,
    mediaDirectory,
    url: server.url,

    /** Returns `{token, member, organization, actor}` for the verified owner of a new organisation. */
    signUpOwner: (values) =>
      createOwnerAccount(dependencies, { ...createCredentials('owner'), organizationName: 'Test farm', ...values }),

    /** Returns the same for a new active member of the organisation of `owner`. */
    addMember: (owner, role, values) =>
      createMemberAccount(dependencies, owner, { ...createCredentials(role), role, ...values }),

    async stop() {
      await server.stop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
