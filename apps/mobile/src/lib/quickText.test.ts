import { i18n } from './i18n';
import { quickText } from './quickText';

test('a quick text reads as i18next gives it, each time with its own values', () => {
  for (const values of [
    { percent: 40, grid: '1.20 kW' },
    { percent: 0, grid: '0.01 kW' },
  ]) {
    const key = 'dashboard:situation.solarAndGrid';
    expect(quickText(key, values)).toBe(i18n.t(key, values));
  }
  expect(quickText('live:direction.idle')).toBe('');
});

test('a value that looks like a placeholder stays text', () => {
  expect(quickText('dashboard:spoken', { name: '{{value}} $&', value: 1 })).toBe('{{value}} $&: 1');
});
