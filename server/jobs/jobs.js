import { pruneExpiredRows } from '../accounts/pruneExpiredRows.js';
import { sweepMedia } from '../photos/sweepMedia.js';

/** The jobs of a running server. See `scheduleJobs`. */
export const JOBS = [
  { name: 'pruneExpiredRows', pattern: '17 * * * *', run: pruneExpiredRows },
  { name: 'sweepMedia', pattern: '* * * * *', run: sweepMedia },
];
