import { pruneExpiredRows } from '../accounts/pruneExpiredRows.js';
import { runScheduledAlertJob } from '../alerts/alertJob.js';
import { sweepMedia } from '../photos/sweepMedia.js';
import { prunePushes } from '../push/prunePushes.js';

/** The jobs of a running server. See `scheduleJobs`. */
export const JOBS = [
  { name: 'pruneExpiredRows', pattern: '17 * * * *', run: pruneExpiredRows },
  { name: 'prunePushes', pattern: '47 * * * *', run: prunePushes },
  { name: 'runScheduledAlertJob', pattern: '* * * * *', run: runScheduledAlertJob },
  { name: 'sweepMedia', pattern: '* * * * *', run: sweepMedia },
];
