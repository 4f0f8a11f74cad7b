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

/** A write that was sent, and may or may not have been done. Sending it again is safe. */
export class UnconfirmedWrite extends RequestFailure {
  constructor({ code, status, message }: RequestFailure) {
    super(code, status, message);
  }
}

export const hasStatus = (error: unknown, status: number) =>
  error instanceof RequestFailure && error.status === status;

export const hasCode = (error: unknown, code: string) =>
  error instanceof RequestFailure && error.code === code;

/** For a deletion's `catch`: what another phone has deleted is gone all the same. */
export function unlessGone(error: unknown) {
  if (!hasStatus(error, 404)) throw error;
}

/** The causes of an `invalid_input`, by path, from a message such as `name: too long; zone: unknown`. */
export function causesByField(error: unknown): [path: string, cause: string][] {
  if (!(error instanceof RequestFailure) || error.code !== 'invalid_input') return [];
  return error.message.split('; ').flatMap((part) => {
    const [, path, cause] = /^([\w.]+): (.+)/.exec(part) ?? [];
    return path && cause ? [[path, cause]] : [];
  });
}

/** A sentence for the user. `changing` is for a request that was meant to change something. */
export function describeFailure(error: unknown, { changing = true } = {}): string {
  if (!(error instanceof RequestFailure)) return i18n.t('failure.unknown');
  if (error.code === 'offline') return i18n.t('failure.offline');
  if (changing && error instanceof UnconfirmedWrite) return i18n.t('failure.unconfirmed');
  if (error.code === 'outcome_unknown') return i18n.t('failure.outcomeUnknown');
  if (error.status === undefined) return i18n.t('failure.unreachable');
  if (error.status === 404) return i18n.t('failure.notFound');
  if (error.status === 429) return i18n.t('failure.rateLimited');
  if (error.status >= 500) return i18n.t('failure.server');
  return i18n.t('failure.refused', { reason: error.message });
}
