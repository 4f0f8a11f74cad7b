import { SECOND_MS } from '../clock';

/** A meter is Live for this long after a frame. A longer silence is also a gap in a chart. */
export const LIVE_FOR_MS = 15 * SECOND_MS;
