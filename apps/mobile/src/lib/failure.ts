import { i18n } from './i18n';

/**
 * Why a call failed. Unlike axios's error it holds no request, so no token or password can reach
 * a log or a cache through it.
 */
export class RequestFailure extends Error {
  constructor(
    /** The server's error code, or `offline` or `unreachable` when there was no answer. */
    readonly code: string,
    readonly status?: number,
    message = code,
  ) {
    super(message);
    this.name = 'RequestFailure';
  }
}

export const hasStatus = (error: unknown, status: number) =>
  error instanceof RequestFailure && error.status === status;

export const hasCode = (error: unknown, code: string) =>
  error instanceof RequestFailure && error.code === code;

/** A sentence for the user. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof RequestFailure)) return i18n.t('failure.unknown');
  if (error.code === 'offline') return i18n.t('failure.offline');
  if (error.status === undefined) return i18n.t('failure.unreachable');
  if (error.status === 404) return i18n.t('failure.notFound');
  if (error.status === 429) return i18n.t('failure.rateLimited');
  if (error.status >= 500) return i18n.t('failure.server');
  return i18n.t('failure.refused', { reason: error.message });
}
