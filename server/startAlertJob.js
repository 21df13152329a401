import { runAlertCommand } from './alerts/runAlertCommand.js';
import { systemClock } from './clock.js';
import { readVariable } from './config.js';
import { openDatabase } from './database/openDatabase.js';
import { createLogger } from './logger.js';
import { createPushService } from './push/createPushService.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const logger = createLogger({ level: 'warn', destination: process.stderr });
  const { repositories, close } = await openDatabase(readVariable(process.env, 'DATABASE_URL'), logger);
  const pushService = createPushService(repositories, systemClock);
  await runAlertCommand({ repositories, pushService, clock: systemClock, logger }).finally(close);
});
