import { utf8ToBytes } from '@noble/hashes/utils.js';
import { utf8 } from '@scure/base';
import * as z from 'zod';
import { MAX_MESSAGE_BYTES } from './gatt';
import { TAG_BYTES } from './noise';
import { passwordProblem, WIFI_SECURITIES } from './wifi';

export const MAX_PLAINTEXT_BYTES = MAX_MESSAGE_BYTES - TAG_BYTES;
/** A meter reports at most this many, the strongest. */
export const MAX_ACCESS_POINTS = 64;

const digest = z.string().regex(/^[0-9a-f]{64}$/);
/** No line break, so that no field of a proof can pose as two. */
const proofLine = z.string().regex(/^[ -~]{1,128}$/);
const ssid = z.string().regex(/^([0-9a-f]{2}){0,32}$/);

export const requestSchema = z.discriminatedUnion('op', [
  z.object({ op: z.literal('describe') }),
  z.object({ op: z.literal('prove'), nonce: proofLine }),
  z.object({ op: z.literal('authorize'), grant: digest }),
  z.object({ op: z.literal('scan'), from: z.int().min(0).max(MAX_ACCESS_POINTS) }),
  z.object({
    op: z.literal('join'),
    ssid: ssid.min(2),
    password: z.string().refine((password) => password === '' || !passwordProblem(password)),
  }),
  z.object({ op: z.literal('status') }),
]);
export type Request = z.infer<typeof requestSchema>;

/** `no_ip` and `no_server` say how far the meter has come; it is still trying. */
export const joinStatusSchema = z.enum([
  'idle',
  'joining',
  'auth_failed',
  'not_found',
  'no_ip',
  'no_server',
  'online',
]);
export type JoinStatus = z.infer<typeof joinStatusSchema>;

export const replySchemas = {
  describe: z.object({ channels: z.int(), firmware: proofLine, bands: z.array(z.string()) }),
  prove: z.object({ proof: digest }),
  authorize: z.object({}),
  scan: z.object({
    networks: z.array(
      z.object({ ssid, rssi: z.int(), security: z.enum(WIFI_SECURITIES).catch('unknown') }),
    ),
    more: z.boolean(),
  }),
  join: z.object({}),
  /** `session` sent the join that `status` is about; it may be an earlier one. */
  status: z.object({ status: joinStatusSchema, session: digest.optional() }),
};
export type Reply<Op extends Request['op']> = z.infer<(typeof replySchemas)[Op]>;

export const refusalSchema = z.object({
  error: z.enum(['bad_request', 'bad_grant', 'not_authorized']),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const encodeJson = (message: object) => utf8ToBytes(JSON.stringify(message));

/** A join is filled up with spaces, which JSON ignores, so that its length says nothing. */
export function encodeRequest(request: Request): Uint8Array {
  const json = encodeJson(request);
  if (request.op !== 'join') return json;
  const padded = new Uint8Array(MAX_PLAINTEXT_BYTES).fill(0x20);
  padded.set(json);
  json.fill(0);
  return padded;
}

/** Gives undefined for anything but JSON: the parser's own error would quote the text. */
export function decodeJson(plaintext: Uint8Array): unknown {
  try {
    return JSON.parse(utf8.encode(plaintext));
  } catch {
    return undefined;
  }
}
