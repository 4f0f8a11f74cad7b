import type { Finding } from '@smart-meter/core/api/health';
import type { Meter } from '@smart-meter/core/api/meters';
import { attentionText, healthLineOf } from './summary';

const meterIn = (state: string, attention: string[] = []) =>
  ({
    kind: 'solar_6ch',
    phaseNames: ['L1', 'L2', 'L3'],
    attention,
    health: { state, passedChecks: 5, totalChecks: 8 },
  }) as Meter;
const reversed = { kind: 'clamp_reversed', clamp: 'solar', phases: ['Y', 'B'] } as Finding;

it('says that all is well only when every check has passed and readings arrive', () => {
  const lines = ['healthy', 'partly_checked', 'unchecked', 'question'].map((state) =>
    healthLineOf(meterIn(state), true),
  );
  expect(lines.map(({ tone, text }) => [tone, text])).toEqual([
    ['good', 'All checks passed'],
    ['neutral', '5 of 8 checks passed, the rest not yet possible'],
    ['neutral', 'The installation is unchecked'],
    ['info', 'A question about this site'],
  ]);
  expect(healthLineOf(meterIn('healthy'), false).tone).toBe('neutral');
});

it('keeps naming a fault that is dismissed, or whose meter is offline', () => {
  const meter = meterIn('fault', ['clamp_reversed']);
  const text = 'Solar clamps reversed on L2 and L3';
  expect(healthLineOf(meter, false, [reversed])).toMatchObject({ text, isLoud: true });
  const dismissed = healthLineOf(meter, true, [{ ...reversed, dismissed: true }]);
  expect(dismissed).toMatchObject({ text, tone: 'warning', isLoud: false });
});

it('does not let a dismissed finding hide a new one whose details are still on their way', () => {
  const meter = meterIn('fault', ['no_voltage', 'clamp_reversed']);
  const text = 'No voltage, and 1 more';
  expect(attentionText(meter)).toBe(text);
  expect(healthLineOf(meter, true, [{ ...reversed, dismissed: true }])).toMatchObject({
    text,
    isLoud: true,
  });
});
