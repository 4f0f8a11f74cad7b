import type { Meter } from '@smart-meter/core/api/meters';

/** It has connected, and has never said what it can do. */
export const hasEarlyFirmware = ({ features, lastSeenAt }: Meter) =>
  features === null && lastSeenAt !== null;
