import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Buckets } from '@smart-meter/core/api/energy';
import type { Meter } from '@smart-meter/core/api/meters';
import { bucketsOf, layOutChart, unpriced } from '@/features/energy/testing/answers';
import { useConnectionStore } from '@/stores/connectionStore';
import { fakeBackend } from '@/testing/fakeBackend';
import { renderInApp } from '@/testing/render';
import { StatisticsBrowser } from './StatisticsBrowser';

async function open(answer: Buckets, given: Partial<Meter> = {}) {
  const backend = await fakeBackend();
  const meter = backend.addMeter({ kind: 'three_phase', ...given });
  const running = { hour: '2026-06-18', day: '2026-06-01', month: '2026-01-01' };
  backend.on('GET /meters/:id/buckets', ({ query }) => ({
    ...answer,
    hasSolar: meter.kind === 'solar_6ch',
    from: query.from ?? running[query.granularity],
  }));
  const { navigation } = renderInApp(<StatisticsBrowser meter={meter} />);
  await layOutChart();
  return { backend, meter, navigation };
}

function touch(locationX: number) {
  const event = { nativeEvent: { locationX, pageX: locationX + 60 } };
  fireEvent(screen.getByRole('adjustable'), 'responderGrant', event);
  fireEvent(screen.getByRole('adjustable'), 'responderRelease', event);
}
const hidden = { includeHiddenElements: true };

test('a gap is not shown as a zero, nor an estimate as a measurement', async () => {
  const bars = [
    { consumedWh: 0 },
    { coverage: 'estimated' },
    { coverage: 'none', consumedWh: 0 },
  ] as const;
  await open(bucketsOf([...bars], { coverage: 'partial' }));

  expect(screen.getByText('Partial: some of this period has no readings.')).toBeOnTheScreen();
  const spoken = [50, 150, 250].map((x) => {
    touch(x);
    return screen.getByRole('adjustable').props['aria-valuetext'];
  });
  expect(spoken).toEqual([
    '00:00, Consumption 0\u00a0kWh, Cost €1.80',
    '01:00, Consumption 10\u00a0kWh, Cost €1.80, Estimated',
    '02:00, No readings',
  ]);
});

test('the tooltip does not hide the totals for good', async () => {
  await open(bucketsOf([{}]));
  touch(10);
  expect(screen.getByTestId('chart-tooltip', hidden)).toBeTruthy();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.queryByTestId('chart-tooltip', hidden)).toBeNull();
});

test('without a tariff the cost is a dash with a link, never 0.00', async () => {
  const answer = bucketsOf([unpriced], { currency: null, standingCharge: null });
  const { navigation, meter } = await open({
    ...answer,
    totals: { ...answer.totals, ...unpriced },
  });

  expect(screen.getByTestId('total-money')).toHaveTextContent('—');
  fireEvent.press(await screen.findByText('Set a tariff'));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Tariff',
    params: { meterId: meter.id },
  });
});

test('consumption beside unmeasured solar is not passed off as the whole', async () => {
  await open(bucketsOf([{}]), { unmeteredSolar: true });
  expect(screen.getByText('Consumption from the grid')).toBeOnTheScreen();
});

test('stepping back and forth ends on today, not on 1 January', async () => {
  await open(bucketsOf([{}], { firstDate: '2025-05-01' }));
  fireEvent.press(screen.getByText('Year'));
  fireEvent.press(screen.getByLabelText('Previous year'));
  fireEvent.press(screen.getByLabelText('Next year'));
  fireEvent.press(screen.getByText('Day'));
  expect(await screen.findByTestId('period')).toHaveTextContent(/18 Jun 2026/);
});

test('a period that could not be loaded does not show the last one’s bars', async () => {
  const { backend } = await open(bucketsOf([{}]));
  backend.reachable = false;
  // The day before is at hand already, for the comparison.
  fireEvent.press(screen.getByLabelText('Previous day'));
  fireEvent.press(screen.getByLabelText('Previous day'));
  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.queryByTestId('total-energy')).toBeNull();

  backend.reachable = true;
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByTestId('total-energy')).toHaveTextContent('10 kWh');
});

test('totals that cannot be refreshed say when they are from', async () => {
  await open(bucketsOf([{}]));
  expect(screen.queryByText(/^As of/)).toBeNull();
  act(() => useConnectionStore.setState({ hasNetwork: false }));
  expect(screen.getByText(/^As of/)).toBeOnTheScreen();
});

test('consumption is split into solar used and import', async () => {
  await open(bucketsOf([{}]), { kind: 'solar_6ch' });
  touch(10);
  expect(screen.getByRole('adjustable').props['aria-valuetext']).toMatch(
    /Consumption 10\skWh, Solar used 4\skWh, Import 6\skWh/,
  );
});

test('a day’s imported total is not shown as hours, nor what a file lacked as 0', async () => {
  const marks = { imported: true, coarse: true, unknown: ['solarWh'] } as const;
  await open(bucketsOf([marks, marks] as never, marks as never), { kind: 'solar_6ch' });
  expect(screen.getByText('Only this day’s total is known')).toBeOnTheScreen();
  expect(screen.queryByTestId('bar-imported', hidden)).toBeNull();
  fireEvent.press(screen.getByText('Solar'));
  expect(screen.getByTestId('total-energy')).toHaveTextContent('—');
  expect(screen.getByTestId('total-money')).toHaveTextContent('—');
});
