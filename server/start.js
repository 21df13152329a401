// Compiles each schema on its first use. It must be imported before any schema is built.
import 'zod/compile';

import { access, constants, mkdir } from 'node:fs/promises';

import { systemClock } from './clock.js';
import { readConfig } from './config.js';
import { openDatabase } from './database/openDatabase.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/createSmtpMailer.js';
import { createMediaStore } from './photos/createMediaStore.js';
import { createPushService } from './push/createPushService.js';
import { StartupError, runCommand, waitForStopSignal } from './runCommand.js';
import { startServer } from './startServer.js';
import { createWeatherSource } from './weather/createWeatherSource.js';

async function prepareMediaDirectory(directory) {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new StartupError(`MEDIA_DIR is invalid: ${directory} is not a writable directory (${error.code}).`);
  }
}

await runCommand(async () => {
  const config = readConfig(process.env);
  const logger = createLogger();
  await prepareMediaDirectory(config.mediaDirectory);
  const database = await openDatabase(config.databaseUrl, logger);

  const stopSignal = waitForStopSignal();
  const server = await startServer({
    repositories: database.repositories,
    mailer: createSmtpMailer(config),
    pushService: createPushService(database.repositories, systemClock),
    weatherSource: createWeatherSource(config),
    mediaStore: createMediaStore(config.mediaDirectory),
    clock: systemClock,
    logger,
    config,
  });
  logger.info({ url: server.url }, 'listening');

  logger.info({ signal: await stopSignal }, 'shutting down');
  await server.stop();
  await database.close();
});
