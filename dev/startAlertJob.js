import { runAlertCommand } from '../server/alerts/runAlertCommand.js';
import { runCommand } from '../server/runCommand.js';
import { openDevEnvironment } from './openDevEnvironment.js';

await runCommand(async () => {
  const { dependencies, close } = await openDevEnvironment();
  await runAlertCommand(dependencies).finally(close);
});
