import { DAY_MS } from '@smart-meter/core/clock';
import { act, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { summaryOf, unpriced } from '@/features/energy/testing/answers';
import { openLiveMeter, pass } from '@/features/live/testing/liveMeter';
import { formatMoment } from '@/lib/locale';
import { palettes } from '@/lib/theme';
import { watchConnection } from '@/lib/watchConnection';
import { isOffline, useConnectionStore } from '@/stores/connectionStore';
import { DashboardPage } from './DashboardPage';

const hidden = { includeHiddenElements: true };
const shown = (testID: string) => screen.getByTestId(testID, hidden);
const dots = () => screen.queryAllByTestId('flow-dot', hidden);
const SUNNY = { grid: [-400, -350, -250], solar: [1000, 1000, 1000] };
const grey = { color: palettes.light.muted };

// Jest's phone has text of twice the size, which leaves no room for the diagram.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

describe('status', () => {
  it('opens on a frame 40 s old as Offline, greyed and still', async () => {
    const { send } = await openLiveMeter(DashboardPage);
    await send(SUNNY, 40_000);
    expect(shown('live-badge')).toHaveTextContent('Offline');
    expect(shown('load-power')).toHaveTextContent('2.00');
    expect(shown('load-power')).toHaveStyle(grey);
    expect(dots()).toEqual([]);
  });

  it.each([0, 600_000, -600_000])(
    'is Live for 15 s with the clocks %i ms apart',
    async (aheadMs) => {
      const { frames, send } = await openLiveMeter(DashboardPage);
      frames.serverAheadMs = aheadMs;
      await send(SUNNY);
      await pass(14_500);
      expect(shown('live-badge')).toHaveTextContent('Live');
      expect(dots()).not.toEqual([]);
      await pass(1000);
      expect(shown('live-badge')).toHaveTextContent('Offline');
    },
  );

  it('does not turn Live on a state message alone', async () => {
    const { frames, meter } = await openLiveMeter(DashboardPage);
    act(() => frames.emit({ type: 'state', meterId: meter.id, state: 'live' }));
    await pass(1500);
    expect(shown('live-badge')).toHaveTextContent('Offline');
  });

  it('is Offline at once without a network, and reconnects at once with it', async () => {
    const { frames, send } = await openLiveMeter(DashboardPage);
    await send(SUNNY);
    act(() => useConnectionStore.setState({ hasNetwork: false }));
    expect(shown('live-badge')).toHaveTextContent('Offline');
    expect(screen.getByText('No connection')).toBeTruthy();
    act(() => useConnectionStore.setState({ hasNetwork: true }));
    expect(frames.openedAt).toHaveLength(2);
    await pass(100);
  });

  it('rests in the background, and shows the last values greyed after a cold start', async () => {
    const listen = jest.mocked(AppState.addEventListener).mockClear();
    const { frames, send, view, start } = await openLiveMeter(DashboardPage);
    const become = (state: 'active' | 'background') =>
      act(() => {
        AppState.currentState = state;
        for (const [, listener] of listen.mock.calls) listener(state);
      });
    await send(SUNNY);
    become('background');
    expect(frames.isOpen).toBe(false);
    become('active');
    expect(frames.isOpen).toBe(true);

    view.unmount();
    useConnectionStore.setState({ hasNetwork: false });
    await start();
    expect(shown('live-badge')).toHaveTextContent('Offline');
    expect(shown('grid-power')).toHaveTextContent('−1.00');
    expect(shown('grid-power')).toHaveStyle(grey);
  });
});

describe('figures', () => {
  it('gives the cause in place of a load that cannot be true', async () => {
    const { send } = await openLiveMeter(DashboardPage);
    await send({ grid: [-1300, 0, 0], solar: [1000, 0, 0] });
    expect(shown('load-power')).toHaveTextContent('—');
    expect(shown('flow-sentence')).toHaveTextContent(/clamp is reversed, or some solar/);
  });

  it('shows one row and no solar on a single-phase meter', async () => {
    const { send } = await openLiveMeter(DashboardPage, { kind: 'single_phase', invert: [false] });
    await send({ grid: [420] });
    expect(screen.getAllByTestId(/^phase-[RYB]$/)).toHaveLength(1);
    expect(screen.queryByText('Solar', hidden)).toBeNull();
  });

  it('does not change screen-reader labels with each frame', async () => {
    const { send, stream } = await openLiveMeter(DashboardPage);
    await send(SUNNY);
    await stream({ ...SUNNY, grid: [100, 100, 100] }, 10);
    expect(screen.getByLabelText('Grid: exporting 1.00 kilowatts')).toBeTruthy();
    await pass(21_000);
    expect(screen.getByLabelText('Grid: importing 0.30 kilowatts')).toBeTruthy();
  });
});

describe('the site', () => {
  it('calls the load of a battery home what it is, and shows it below zero', async () => {
    const { send } = await openLiveMeter(DashboardPage, { battery: true });
    await send({ grid: [-500, -500, -500], solar: [0, 0, 0] });
    expect(screen.getByLabelText(/^Load and battery: −1.50/)).toBeTruthy();
    expect(shown('flow-sentence')).toHaveTextContent('The battery is exporting');
    expect(screen.queryByText(/clamp is reversed/, hidden)).toBeNull();
  });

  it('shows the phases in use by their names, with the room left on the fuse', async () => {
    const site = { phasesInUse: ['R', 'Y'], phaseNames: ['L1', 'L2', 'L3'], fuseAmps: 25 };
    const { send } = await openLiveMeter(DashboardPage, site);
    await send({ grid: [2000, 6000, 0], solar: [0, 0, 0], amps: [8.7, 26.1, 0, 0, 0, 0] });
    expect(screen.getAllByLabelText(/^Phase L\d/)).toHaveLength(2);
    expect(shown('R-headroom')).toHaveTextContent('16 A spare on the 25 A fuse');
    expect(shown('Y-headroom')).toHaveTextContent('27 A, at or above the 25 A fuse');
    expect(screen.queryByTestId('imbalance', hidden)).toBeNull();
  });

  it('shows an installer no money, and no way to it', async () => {
    const { send, backend, frames, meter } = await openLiveMeter(DashboardPage, {
      role: 'installer',
    });
    backend.on('GET /meters/:id/summary', () => ({ ...summaryOf(unpriced), currency: null }));
    frames.emit({ type: 'changed', meterId: meter.id, what: 'meter' });
    await send(SUNNY);
    await pass(1000);
    expect(shown('today-solarWh')).toHaveTextContent(/^10/);
    expect(screen.queryByText(/Savings|Cost|Earnings|Bill|tariff/, hidden)).toBeNull();
  });

  it('claims no consumption while an export is unexplained', async () => {
    const site = { attention: ['unexplained_export' as const] };
    const { send, backend, frames, meter } = await openLiveMeter(DashboardPage, site);
    backend.on('GET /meters/:id/summary', () => ({ ...summaryOf(unpriced), currency: null }));
    frames.emit({ type: 'changed', meterId: meter.id, what: 'meter' });
    await send(SUNNY);
    await pass(1000);
    expect(shown('today-solarWh')).toHaveTextContent(/^10/);
    expect(shown('today-consumedWh')).toHaveTextContent('—');
  });

  it('says whose clock it shows where the meter is in another zone', async () => {
    jest.setSystemTime(new Date('2027-01-06T12:00:00Z'));
    const { send } = await openLiveMeter(DashboardPage, { timezone: 'Asia/Kathmandu' });
    await send(SUNNY);
    expect(shown('last-update')).toHaveTextContent('Last update 17:45:00 Kathmandu time');
    expect(screen.getByText('Times are Kathmandu time.')).toBeTruthy();
  });
});

describe('advice', () => {
  it('tells of spare solar, but not once the readings have stopped', async () => {
    const { send } = await openLiveMeter(DashboardPage);
    await send({ grid: [-900, -900, -900], solar: [1000, 1000, 1000] });
    expect(shown('advice')).toHaveTextContent(/About 2.5.kW of solar is spare/);
    await pass(16_000);
    expect(screen.queryByTestId('advice')).toBeNull();
  });

  it('gives none that rests on wrong wiring', async () => {
    const { send } = await openLiveMeter(DashboardPage, { attention: ['clamp_reversed'] });
    await send({ grid: [-900, -900, -900], solar: [1000, 1000, 1000] });
    expect(screen.queryByTestId('advice')).toBeNull();
    expect(screen.getByTestId('health-line')).toHaveTextContent(/reversed/);
  });
});

describe('the server', () => {
  it('brings another phone’s rename at once', async () => {
    const { frames, meter } = await openLiveMeter(DashboardPage);
    meter.name = 'Barn';
    frames.emit({ type: 'changed', meterId: meter.id, what: 'meter' });
    await pass(600);
    expect(screen.getByRole('heading', { name: 'Barn' })).toBeTruthy();
  });

  it('knows a later update than the phone’s last frame', async () => {
    jest.setSystemTime(new Date('2027-01-06T12:00:00Z'));
    const lastSeenAt = '2027-01-05T11:00:00Z';
    const { send } = await openLiveMeter(DashboardPage, { lastSeenAt });
    await send(SUNNY, 3 * DAY_MS);
    expect(shown('last-update')).toHaveTextContent(
      `Last update ${formatMoment(lastSeenAt, 'UTC')}`,
      { exact: false },
    );
  });

  it('behind a proxy’s 502 is steadily “No connection”, and the meter is not blamed', async () => {
    const { backend, frames, send } = await openLiveMeter(DashboardPage);
    const stopWatching = watchConnection();
    await send(SUNNY);
    backend.proxyStatus = 502;
    frames.health = 'down';
    frames.drop();
    backend.calls.length = 0;
    const flips = jest.fn();
    const stopCounting = useConnectionStore.subscribe(
      (now, before) => isOffline(now) !== isOffline(before) && flips(),
    );
    for (let second = 0; second < 20; second++) await pass(1000);
    expect(flips).toHaveBeenCalledTimes(1);
    expect(backend.calls.length).toBeLessThan(15);
    expect(screen.getByText('No connection')).toBeTruthy();
    expect(shown('flow-sentence')).toHaveTextContent(/that this phone received/);

    backend.proxyStatus = null;
    frames.health = 'up';
    await pass(6000);
    expect(screen.queryByText('No connection')).toBeNull();
    stopCounting();
    stopWatching();
  });
});
