import type { AlertEvent } from '@smart-meter/core/api/alerts';

export const pushGateway = { deliver(_event: AlertEvent) {} };
