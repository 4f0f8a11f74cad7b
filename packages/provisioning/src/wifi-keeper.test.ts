import fc from 'fast-check';
import { expect, it } from 'vitest';
import { benchMeter } from './testing/bench-meter';
import { TRIAL_MS } from './wifi-keeper';

const old = { ssid: '6f6c64', password: 'old password' };
const next = { ssid: '6e6577', password: 'new password' };

it.each(['auth_failed', 'not_found'] as const)(
  'returns to the old network at once on %s, without the setup session',
  (status) => {
    const { wifi, joins } = benchMeter({ saved: old });
    wifi.try(next, 'session');
    joins[0].trial!.report(status);
    expect(joins[1]).toEqual({ credentials: old, trial: undefined });
    expect(wifi.latest).toEqual({ status, session: 'session' });
  },
);

it.each([old, undefined])('forgets what has not reached the server in 5 minutes', async (saved) => {
  const { wifi, joins, chip, clock } = benchMeter({ saved });
  wifi.try(next, 'session');
  joins[0].trial!.report('no_server');
  await clock.advance(TRIAL_MS - 1);
  expect(chip.network).toBe(next);
  await clock.advance(1);
  expect([chip.network, wifi.saved]).toEqual([saved, saved]);
});

it('ends on the last network that reached the server, whatever was tried since', async () => {
  const progress = fc.constantFrom('auth_failed', 'not_found', 'no_ip', 'no_server', 'online');
  const step = fc.oneof(
    fc.constant('try'),
    fc.record({ report: progress, trialsAgo: fc.nat(1) }),
    fc.nat(TRIAL_MS * 1.5),
  );
  const neverStranded = fc.asyncProperty(fc.array(step, { maxLength: 20 }), async (steps) => {
    const { wifi, joins, chip, clock } = benchMeter({ saved: old });
    let working = old;
    for (const [n, step] of steps.entries()) {
      if (typeof step === 'number') await clock.advance(step);
      else if (step === 'try') wifi.try({ ...next, password: `password ${n}` }, `session ${n}`);
      else {
        const join = joins.at(-1 - step.trialsAgo);
        if (step.report === 'online' && join?.credentials === chip.network && join!.trial) {
          working = join!.credentials;
        }
        join?.trial?.report(step.report);
      }
    }
    await clock.advance(TRIAL_MS);
    expect([chip.network, wifi.saved]).toEqual([working, working]);
  });
  await fc.assert(neverStranded, { seed: 6, numRuns: 500 });
});
