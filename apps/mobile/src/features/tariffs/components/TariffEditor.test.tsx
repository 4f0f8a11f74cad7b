import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { Tariff } from '@smart-meter/core/api/tariffs';
import { fakeBackend } from '@/testing/fakeBackend';
import { refuse } from '@/testing/memory-api/state';
import { renderInApp } from '@/testing/render';
import { TariffEditor } from './TariffEditor';

const peak = {
  days: [1, 2, 3, 4, 5],
  from: '17:00',
  to: '21:00',
  importPrice: '0.42',
  exportPrice: '0.08',
};
const stored = {
  currency: 'EUR',
  importPrice: '0.30',
  exportPrice: '0.08',
  standingChargePerDay: '0.45',
  windows: [peak],
  effectiveFrom: '2026-01-01',
  effectiveTo: null,
  status: 'current',
} as Tariff;

async function open(history: Tariff[], userCurrency = 'EUR') {
  const backend = await fakeBackend();
  backend.user.currency = userCurrency;
  const meter = backend.addMeter({ kind: 'solar_6ch' });
  const { navigation } = renderInApp(<TariffEditor meter={meter} history={history} />);
  await screen.findByLabelText(new RegExp(`^Currency: ${history[0]?.currency ?? userCurrency}`));
  const saved = () => backend.calls.find(({ method }) => method === 'PUT')?.body;
  return { backend, navigation, saved };
}

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text);
const press = async (text: string) => fireEventAsync.press(await screen.findByText(text));

test.each([
  ['1,234.5,6', 'Use digits and one decimal mark, such as 0.28.'],
  ['-1', 'Enter 0 or more.'],
  ['', 'Enter a number, such as 0.28.'],
  ['0.123456789', 'Use at most 9 digits before the decimal mark and 8 after it.'],
])('the price "%s" gets a message at its field, and the rest is kept', async (text, message) => {
  await open([]);
  type('Export price', ',08');
  type('Import price', text);
  await press('Review and save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Export price')).toHaveDisplayValue(',08');
  expect(screen.getByText('€0.08 per kWh')).toBeOnTheScreen();
  expect(screen.queryByText('Save prices')).toBeNull();
});

test('the simple form keeps the windows and standing charge, and the past', async () => {
  const { saved, navigation } = await open([stored]);
  type('Import price', '0,31');
  await press('Review and save');
  await press('Save prices');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
  expect(saved()).not.toHaveProperty('effectiveFrom');
  expect(saved()).toMatchObject({
    currency: 'EUR',
    importPrice: '0.31',
    exportPrice: '0.08',
    standingChargePerDay: '0.45',
    windows: [peak],
  });
});

test('a high price that the user stands by is saved as typed, in the user’s currency', async () => {
  const { saved } = await open([], 'GBP');
  type('Import price', '2.5');
  type('Export price', '0');
  await press('Review and save');
  await press('No, £2.50');
  await press('Review and save');
  await press('Save prices');
  await waitFor(() => expect(saved()).toMatchObject({ currency: 'GBP', importPrice: '2.5' }));
});

test('a failed save is shown, and leaving then asks first', async () => {
  const { backend, navigation } = await open([stored]);
  type('Import price', '0.5');
  await press('Review and save');
  backend.reachable = false;
  await press('Save prices');
  expect(await screen.findByText(/did not confirm this/)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Close'));
  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByText('Discard')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute()?.name).toBe('UnderTest');
});

test('an overlapping window is refused until the clash is gone', async () => {
  await open([stored]);
  await press('Does it change with the hour or season?');
  await press('Add a time window');
  await press('Use these times');
  expect(
    await screen.findByText('This overlaps the 17:00–21:00 window on Monday.'),
  ).toBeOnTheScreen();

  for (const day of [
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
    'Sunday',
  ]) {
    await fireEventAsync.press(screen.getByLabelText(day));
  }
  await waitFor(() => expect(screen.queryByText(/overlaps/)).toBeNull());
  await press('Use these times');
  expect(await screen.findByText('Sat, Sun · 17:00–21:00')).toBeOnTheScreen();
});

test('an error in the standing charge is not left folded away', async () => {
  await open([stored]);
  await press('Are there fixed charges?');
  type('Standing charge', '4..5');
  await press('Are there fixed charges?');
  await press('Review and save');
  expect(
    await screen.findByText('Use digits and one decimal mark, such as 0.45.'),
  ).toBeOnTheScreen();
});

test('a refusal that only the server knows closes the review, and lands on its field', async () => {
  const { backend } = await open([stored]);
  backend.on('POST /meters/:id/tariff/preview', () =>
    refuse('invalid_input', 'windows.0.importPrice: is more than can be billed'),
  );
  type('Import price', '0,31');
  await press('Review and save');

  expect(await screen.findByText('Is more than can be billed.')).toBeOnTheScreen();
  expect(screen.queryByText('Save prices')).toBeNull();
  expect(screen.getByDisplayValue('0,31')).toBeOnTheScreen();
});

test('a removed tier takes its own numbers with it', async () => {
  const tiers = [
    { aboveKWh: '100', importPrice: '0.4' },
    { aboveKWh: '300', importPrice: '0.5' },
  ];
  const { saved } = await open([{ ...stored, tiers }]);
  await press('Does the price rise when you use more?');
  await fireEventAsync.press(screen.getByLabelText('Remove Tier 2'));
  await press('Review and save');
  await press('Save prices');
  await waitFor(() => expect(saved()).toMatchObject({ tiers: [tiers[1]] }));
});
