import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { systemClock } from '../server/clock.js';
import { DEFAULT_CONFIG, readVariable } from '../server/config.js';
import { isDatabaseUnavailable } from '../server/database/databaseErrors.js';
import { openDatabase } from '../server/database/openDatabase.js';
import { createLogger } from '../server/logger.js';
import { createMediaStore } from '../server/photos/createMediaStore.js';
import { createPushService } from '../server/push/createPushService.js';
import { StartupError } from '../server/runCommand.js';
import { DEV_DATABASE_URL, ensureDatabase } from './database.js';
import { createFixedWeatherSource } from './fakes/createFixedWeatherSource.js';
import { createRecordingPushService } from './fakes/createRecordingPushService.js';
import { createTerminalMailer } from './fakes/createTerminalMailer.js';

const MEDIA_DIRECTORY = fileURLToPath(new URL('../.dev-data/media', import.meta.url));
const URL_REMEDY = 'set DATABASE_URL=postgres://user:password@host/zafral_dev';
const INVALID_AUTHORIZATION_SQLSTATE_CLASS = '28';
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

const printPush = ({ userIds, title, body }) => console.log(`Push (recipients: ${userIds.length}) ${title}. ${body}`);

function describeDatabaseFailure(error, databaseUrl) {
  if (isDatabaseUnavailable(error)) {
    const { hostname, port } = new URL(databaseUrl);
    return `No PostgreSQL server answers at ${hostname || 'localhost'}:${port || 5432}. Start it, or ${URL_REMEDY}`;
  }
  // The driver raises a SASL error when the server asks for a password and the URL has none.
  if (error.code?.startsWith(INVALID_AUTHORIZATION_SQLSTATE_CLASS) || error.message.startsWith('SASL')) {
    return `PostgreSQL refused the login. Create a role (createuser --createdb --pwprompt user) and ${URL_REMEDY}`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
    return `The PostgreSQL role may not create the database. Run ALTER ROLE ... CREATEDB, or ${URL_REMEDY}`;
  }
  return `DATABASE_URL is unusable (${error.message}). Correct it: ${URL_REMEDY}`;
}

/** Creates and migrates the dev database, and returns `{dependencies, close()}` with the fakes handed in. */
export async function openDevEnvironment(config) {
  const databaseUrl = readVariable({ DATABASE_URL: DEV_DATABASE_URL }, 'DATABASE_URL');
  await ensureDatabase(databaseUrl).catch((error) => {
    throw new StartupError(describeDatabaseFailure(error, databaseUrl), { cause: error });
  });
  await mkdir(MEDIA_DIRECTORY, { recursive: true });

  const logger = createLogger({ level: 'warn' });
  const { repositories, close } = await openDatabase(databaseUrl, logger);
  const dependencies = {
    repositories,
    mailer: createTerminalMailer(),
    pushService: createRecordingPushService({
      delegate: createPushService(repositories, systemClock),
      onSend: printPush,
    }),
    weatherSource: createFixedWeatherSource(systemClock),
    mediaStore: createMediaStore(MEDIA_DIRECTORY),
    clock: systemClock,
    logger,
    config: { ...DEFAULT_CONFIG, mediaDirectory: MEDIA_DIRECTORY, ...config },
  };
  return { dependencies, close };
}
