import { SECOND_MS } from '../clock';

/** A meter is Live on a phone while its last frame is no older than this. */
export const LIVE_WINDOW_MS = 15 * SECOND_MS;
