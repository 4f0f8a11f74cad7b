export type SetupErrorCode =
  /** The meter speaks a protocol version that this app does not. */
  | 'unsupported_version'
  /** The certificate is malformed, or no trusted root signed it. */
  | 'untrusted_certificate'
  | 'wrong_serial'
  /** The peer showed a good certificate, but does not hold its key. */
  | 'handshake_failed'
  /** A message was altered, replayed, reordered or lost. */
  | 'broken_session'
  /** The meter's reply decrypted well, but is not what the protocol allows. */
  | 'bad_reply'
  | 'bad_request'
  | 'bad_grant'
  | 'not_authorized';

/** Carries a code and nothing else, so that no log or crash report can quote a message. */
export class SetupError extends Error {
  override name = 'SetupError';

  constructor(readonly code: SetupErrorCode) {
    super(code);
  }
}
