import { MINUTE_MS } from './dates.ts';

/** The largest difference between a phone's clock and the server's that is not flagged. */
export const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

/** A queued event that is older than this is flagged as having a wrong clock. */
export const MAX_QUEUE_AGE_DAYS = 60;
