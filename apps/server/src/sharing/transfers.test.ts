import { DAY_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { claim, setUp } from '../testing/claiming';
import { startSharedTestServer, type TestServer, type TestUser } from '../testing/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startSharedTestServer()));
afterAll(() => server.close());

async function offered() {
  const [seller, buyer] = await Promise.all([server.addUser(), server.addUser()]);
  const meter = await server.addMeter({ owner: seller });
  const offer = async () => (await seller.post(`/meters/${meter.id}/transfer`)).body;
  return {
    seller,
    buyer,
    meter,
    offer,
    ...((await offer()) as { code: string; expiresAt: string }),
  };
}

const redeem = (user: TestUser, code: string, serial?: string) =>
  user.post('/transfer/redeem', { code, serial });
const unknown = { status: 404, body: { code: 'invalid_code' } };

test('after a transfer the buyer can run setup, and the seller cannot', async () => {
  const { seller, buyer, meter, code } = await offered();
  expect((await claim(buyer, meter)).status).toBe(409);
  expect((await redeem(buyer, code, meter.serial)).body).toMatchObject({ ownerId: buyer.id });

  expect((await claim(buyer, meter)).body.id).toBe(meter.id);
  expect((await claim(seller, meter)).status).toBe(409);
  expect((await seller.get('/meters')).body).toEqual([]);
});

test('codes hold no look-alikes, and are not stored readably', async () => {
  const { offer } = await offered();
  const codes = [];
  for (let count = 0; count < 40; count++) codes.push((await offer()).code);

  expect(codes.join(' ')).toMatch(/^([2-9A-HJKMNP-TV-Z]{8} ?){40}$/);
  const stored = await server.db.selectFrom('transferCodes').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(codes.at(-1));
});

test.each([
  (code: string) => code.toLowerCase(),
  (code: string) => ` ${code.slice(0, 4)} ${code.slice(4)}\n`,
  (code: string) => `${code.slice(0, 4)}-${code.slice(4)}`,
  (code: string) => `${code.slice(0, 4)}\u00a0\u2013\u00a0${code.slice(4)}`,
])('a code is not refused for how it was typed (%#)', async (typed) => {
  const { buyer, code } = await offered();
  expect((await redeem(buyer, typed(code))).status).toBe(200);
});

test('a code lasts 24 hours and no longer', async () => {
  const [early, late] = [await offered(), await offered()];
  expect(Date.parse(early.expiresAt)).toBe(server.clock.now() + DAY_MS);
  await server.clock.jump(DAY_MS - 1);
  expect((await redeem(early.buyer, early.code)).status).toBe(200);
  await server.clock.jump(1);
  expect(await redeem(late.buyer, late.code)).toMatchObject(unknown);
});

test('a used code does not take the meter back', async () => {
  const { seller, buyer, code } = await offered();
  await redeem(buyer, code);
  expect(await redeem(seller, code)).toMatchObject(unknown);
});

test('a new code voids the last', async () => {
  const { buyer, code, offer } = await offered();
  const next = await offer();
  expect(await redeem(buyer, code)).toMatchObject(unknown);
  expect((await redeem(buyer, next.code)).status).toBe(200);
});

test('a delete voids the code, also once the meter is added again', async () => {
  const { seller, buyer, meter, code } = await offered();
  await seller.delete(`/meters/${meter.id}`);
  expect(await redeem(buyer, code)).toMatchObject(unknown);
  await setUp(server, seller, meter);
  expect(await redeem(buyer, code)).toMatchObject(unknown);
});

test('a code for another meter, or tried by its maker, is refused and stays unused', async () => {
  const { seller, buyer, meter, code } = await offered();
  expect((await redeem(buyer, code, 'SM-OTHER')).body.code).toBe('other_meter');
  expect((await redeem(seller, code)).body.code).toBe('already_yours');
  expect((await redeem(buyer, code, meter.serial)).status).toBe(200);
});

test('of several accounts that redeem at once, exactly one wins', async () => {
  const { code, meter } = await offered();
  const rivals = await Promise.all([1, 2, 3, 4, 5].map(() => server.addUser()));
  const answers = await Promise.all(rivals.map((rival) => redeem(rival, code)));

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 404, 404, 404, 404]);
  const winner = rivals[answers.findIndex(({ status }) => status === 200)]!;
  expect((await winner.get(`/meters/${meter.id}`)).status).toBe(200);
});

test('guessing is cut off after ten tries, even with the right code', async () => {
  const { buyer, code } = await offered();
  await Promise.all(Array.from({ length: 10 }, () => redeem(buyer, 'ZZZZZZZZ')));
  expect(await redeem(buyer, code)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  await server.clock.jump(2 * MINUTE_MS);
  expect((await redeem(buyer, code)).status).toBe(200);
});

test('a business that takes over many meters is not taken for a guesser', async () => {
  const { seller, buyer } = await offered();
  for (let count = 0; count < 12; count++) {
    const { id } = await server.addMeter({ owner: seller });
    await redeem(buyer, (await seller.post(`/meters/${id}/transfer`)).body.code);
  }
  expect((await buyer.get('/meters')).body).toHaveLength(12);
});
