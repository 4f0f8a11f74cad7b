import { fireEvent, screen } from '@testing-library/react-native';
import type { Insights, Payback } from '@smart-meter/core/api/insights';
import type { Meter } from '@smart-meter/core/api/meters';
import { insightsOf, summaryOf, unpriced } from '@/features/energy/testing/answers';
import { fakeBackend } from '@/testing/fakeBackend';
import { renderInApp } from '@/testing/render';
import { InsightsReport } from './InsightsReport';

async function open(insights: Insights, given: Partial<Meter> = {}) {
  const backend = await fakeBackend();
  const meter = backend.addMeter({ kind: 'solar_6ch', ...given });
  renderInApp(
    <InsightsReport
      meter={meter}
      insights={insights}
      period={{ kind: 'month' }}
      onPeriod={jest.fn()}
    />,
  );
  await screen.findByText(/^(Month|No readings yet)$/);
  return backend;
}

const payback: Payback = {
  systemCost: '10000',
  savedBefore: '0',
  recovered: '9960',
  remaining: '40',
  progress: 0.996,
  status: 'needs_history',
  projectedDate: null,
  monthsMissing: 3,
  yearlySavings: null,
};

test('a meter without readings shows no zeros', async () => {
  await open(insightsOf({}, summaryOf({ coverage: 'none' })));
  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  expect(screen.queryByText(/kWh|€/)).toBeNull();
});

test('a meter without a tariff shows its energy, and no money', async () => {
  await open(insightsOf({ currency: null }, summaryOf(unpriced)));
  expect(screen.getByTestId('conclusions')).toHaveTextContent(/Solar this month10\skWh/);
  expect(await screen.findByText('Set a tariff')).toBeOnTheScreen();
  expect(screen.getByTestId('self-consumption')).toHaveTextContent('40%');
  expect(screen.queryByText(/€|0\.00/)).toBeNull();
});

test('a meter without solar is not asked about panels', async () => {
  await open(insightsOf({ hasSolar: false }, summaryOf({ exportWh: 0 })), { kind: 'three_phase' });
  expect(screen.getByTestId('cost')).toHaveTextContent('€1.80');
  expect(screen.queryByText(/solar|payback|CO₂|export/i)).toBeNull();
});

test('unmeasured solar shows its earnings, and says why it has no savings', async () => {
  await open(insightsOf({ hasSolar: false }), { kind: 'single_phase', unmeteredSolar: true });
  expect(screen.getByTestId('grid-cost')).toHaveTextContent(/Earnings€0.48/);
  expect(screen.getByText(/Savings cannot be worked out/)).toBeOnTheScreen();
});

test('imported days without solar show their cost, and neither savings nor shares', async () => {
  const unknown = ['solarWh', 'consumedWh'] as const;
  await open(
    insightsOf({}, summaryOf({ unknown: [...unknown], solarShare: null, selfConsumption: null })),
  );
  expect(screen.getByTestId('conclusions')).toHaveTextContent(/^Cost this month€1.80.*file lacks/);
  expect(screen.queryByTestId('period-savings')).toBeNull();
});

test('an installer sees energy, and is offered nothing about money', async () => {
  await open(insightsOf({ currency: null }, summaryOf(unpriced)), { role: 'installer' });
  expect(screen.getByTestId('lifetime-solar')).toBeOnTheScreen();
  expect(screen.queryByText(/tariff|price|savings|€/i)).toBeNull();
});

test('a bill that export turns round reads as a credit', async () => {
  await open(insightsOf({}, summaryOf({ netCost: '-20.674' })));
  expect(screen.getByText('€20.67 credit')).toBeOnTheScreen();
});

test('a system that is nearly paid back does not read 100%, nor get a date without seasons', async () => {
  await open(insightsOf({ payback }));
  expect(screen.getByTestId('payback')).toHaveTextContent(/99%.*3 more months of history/);
  expect(screen.queryByText('Pays for itself by')).toBeNull();
});

test('equal spans read 0%, and last month’s whole total is still given', async () => {
  const tenDays = { consumedWh: 100_000, solarWh: 0, importWh: 100_000, exportWh: 0 };
  const span = {
    firstDay: 1,
    lastDay: 10,
    thisMonth: tenDays,
    lastMonth: tenDays,
    importChange: 0,
    exportChange: null,
  };
  const lastMonthTotal = { ...tenDays, importWh: 310_000, coverage: 'measured' } as const;
  await open(
    insightsOf({ monthComparison: { span: { ...span, coverage: 'measured' }, lastMonthTotal } }),
  );
  expect(screen.getByText('You imported as much as in the same days of May.')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Consumption'));
  expect(screen.getByTestId('month-comparison')).toHaveTextContent(
    /0% change.*June 1–10100 kWh.*May 1–10100 kWh.*All of May: 310 kWh/,
  );
});

test('a refused system cost keeps the sheet and what was typed', async () => {
  const backend = await open(insightsOf());
  fireEvent.press(screen.getByText('Payback'));
  fireEvent.changeText(screen.getByLabelText('System cost'), '0');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText('Enter more than 0.')).toBeOnTheScreen();

  backend.reachable = false;
  fireEvent.changeText(screen.getByLabelText('System cost'), '3,50,000');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText(/did not confirm this/)).toBeOnTheScreen();
  expect(backend.calls.findLast(({ body }) => body)?.body).toEqual({ systemCost: '350000' });
  expect(screen.getByLabelText('System cost')).toHaveDisplayValue('3,50,000');
});
