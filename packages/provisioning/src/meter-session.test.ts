import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { verifyCertificate } from './certificate';
import { SetupError } from './errors';
import { decodeJson, encodeJson, encodeRequest } from './messages';
import { answerHandshake, prologueFor, startHandshake } from './noise';
import {
  benchMeter,
  grantFor,
  identity,
  linkTo,
  recorded,
  root,
  seededRandom,
} from './testing/bench-meter';

const random = seededRandom('phone');
const join = { op: 'join', ssid: '486f6d65', password: 'correct horse' } as const;
const { publicKey } = verifyCertificate(Buffer.from(identity.certificate, 'hex'), [root.publicKey]);

/** A phone that can send whatever it likes. */
function rawSession({ authorized = true } = {}) {
  const bench = benchMeter();
  const meter = bench.accept();
  const handshake = startHandshake(prologueFor(meter.info), publicKey, random);
  const channel = handshake.finish(meter.answer(handshake.message));
  const send = (bytes: Uint8Array) => decodeJson(channel.open(meter.answer(channel.seal(bytes))));
  const call = (request: object) => send(encodeJson(request));
  if (authorized) call({ op: 'authorize', grant: grantFor(channel.session) });
  return { ...bench, meter, channel, send, call };
}

describe("nobody changes the Wi-Fi of another's meter", () => {
  it('refuses scan and join without a grant', () => {
    const { call, joins } = rawSession({ authorized: false });
    expect(call({ op: 'scan', from: 0 })).toEqual({ error: 'not_authorized' });
    expect(call(join)).toEqual({ error: 'not_authorized' });
    expect(joins).toEqual([]);
  });

  it("refuses another session's grant, and its own proof as a grant", () => {
    const { call, joins } = rawSession({ authorized: false });
    const { proof } = call({ op: 'prove', nonce: 'abc' }) as { proof: string };
    for (const grant of [grantFor(rawSession().channel.session), proof]) {
      expect(call({ op: 'authorize', grant })).toEqual({ error: 'bad_grant' });
      expect(call(join)).toEqual({ error: 'not_authorized' });
    }
    expect(joins).toEqual([]);
  });

  it('does not carry a grant into the next connection', async () => {
    const bench = benchMeter();
    await bench.openAuthorized();
    await expect((await bench.open()).scan()).rejects.toThrow('not_authorized');
  });

  it('signs no nonce that smuggles in lines of its own', () => {
    const { call } = rawSession();
    expect(call({ op: 'prove', nonce: 'abc\nother' })).toEqual({ error: 'bad_request' });
  });
});

describe('a message that is not the next one ends the session', () => {
  it('replayed, which reuses its nonce', () => {
    const { meter, channel, joins } = rawSession();
    const message = channel.seal(encodeRequest(join));
    meter.answer(message);
    expect(meter.answer(message)).toHaveLength(0);
    expect(joins).toHaveLength(1);
  });

  it('reordered', () => {
    const { meter, channel, joins } = rawSession();
    const [first, second] = [join, join].map((request) => channel.seal(encodeRequest(request)));
    expect([meter.answer(second).length, meter.answer(first).length]).toEqual([0, 0]);
    expect(joins).toEqual([]);
  });

  it('reflected back at the meter', () => {
    const { meter, channel } = rawSession({ authorized: false });
    const reply = meter.answer(channel.seal(encodeRequest({ op: 'status' })));
    expect(meter.answer(reply)).toHaveLength(0);
  });

  it('altered in any bit', () => {
    const alteration = fc.property(fc.nat(479), fc.nat(7), (at, bit) => {
      const { meter, channel, joins } = rawSession();
      const message = channel.seal(encodeRequest(join));
      message[at] ^= 1 << bit;
      expect(meter.answer(message)).toHaveLength(0);
      expect(meter.answer(channel.seal(encodeRequest(join)))).toHaveLength(0);
      expect(joins).toEqual([]);
    });
    fc.assert(alteration, { seed: 1, numRuns: 25 });
  });

  it('over the size limit', () => {
    const { meter, channel } = rawSession();
    expect(meter.answer(channel.seal(new Uint8Array(465)))).toHaveLength(0);
  });

  it('part of a whole recorded session, played again', async () => {
    const bench = benchMeter();
    const { link, requests } = recorded(linkTo(bench.accept()));
    await (await bench.openAuthorized(link)).join(join);
    const again = bench.accept();
    expect(requests.map((request) => again.answer(request).length)).toEqual([48, 0, 0]);
    expect(bench.joins).toHaveLength(1);
  });
});

describe('fuzzing', () => {
  const anyField = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom('41', 0, '12345678'));
  const fields = (...names: string[]) =>
    fc.record(Object.fromEntries(names.map((name) => [name, anyField])), { requiredKeys: [] });
  const garbage = fc.uint8Array({ maxLength: 464, size: 'max' });

  it('gets no session from noise or from a weak key', () => {
    const bench = benchMeter();
    const first = fc.oneof(garbage, fc.uint8Array({ minLength: 48, maxLength: 48 }));
    fc.assert(
      fc.property(first, (message) => bench.accept().answer(message).length === 0),
      { seed: 2, numRuns: 80, examples: [[new Uint8Array(48)]] },
    );
  });

  it('answers any plaintext, and joins nothing without a grant', () => {
    const op = fc.constantFrom('describe', 'prove', 'authorize', 'scan', 'join', 'constructor');
    const request = fc
      .tuple(op, fields('nonce', 'grant', 'from', 'ssid', 'password'))
      .map(([op, rest]) => encodeJson({ op, ...rest }).slice(0, 464));
    const [stranger, owner] = [rawSession({ authorized: false }), rawSession()];
    const answered = fc.property(fc.oneof(request, request, garbage), (plaintext) => {
      expect([stranger.send(plaintext), owner.send(plaintext)]).not.toContain(undefined);
    });
    fc.assert(answered, { seed: 3, numRuns: 1000, examples: [[Buffer.from('['.repeat(464))]] });
    expect(stranger.joins).toEqual([]);
  });

  it('gives the phone a typed error for any `info`', async () => {
    const bench = benchMeter();
    const refused = fc.asyncProperty(garbage, async (rest) => {
      const link = { ...linkTo(bench.accept()), readInfo: async () => Uint8Array.of(1, ...rest) };
      await expect(bench.open(link)).rejects.toBeInstanceOf(SetupError);
    });
    await fc.assert(refused, { seed: 4, numRuns: 300 });
  });

  it('gives the phone a result or a typed error for any reply, and ends an endless scan', async () => {
    const bench = benchMeter();
    const { info } = bench.accept();
    const key = Buffer.from(identity.privateKey, 'hex');
    let reply: Uint8Array;
    let answered: ReturnType<typeof answerHandshake> | undefined;
    const exchange = async (message: Uint8Array) =>
      answered?.channel.seal(reply) ??
      (answered = answerHandshake(prologueFor(info), key, message, random)).reply;
    const phone = await bench.open({ readInfo: async () => info, exchange });

    const replies = fields('error', 'networks', 'more', 'status', 'channels').map(encodeJson);
    const survived = fc.asyncProperty(fc.oneof(replies, garbage), async (next) => {
      reply = next;
      for (const call of [phone.describe(), phone.scan(), phone.status()].map((c) =>
        c.catch((e) => e),
      )) {
        const outcome = await call;
        expect(outcome instanceof Error).toBe(outcome instanceof SetupError);
      }
    });
    await fc.assert(survived, { seed: 5, numRuns: 300 });

    reply = encodeJson({ networks: [{ ssid: '41', rssi: -50, security: 'open' }], more: true });
    expect(await phone.scan()).toHaveLength(64);
  });
});
