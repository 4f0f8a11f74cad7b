import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openLiveMeter, pass } from '@/features/live/testing/liveMeter';
import { palettes } from '@/lib/theme';
import { useConnectionStore } from '@/stores/connectionStore';
import { DashboardPage } from './DashboardPage';

const hidden = { includeHiddenElements: true };
const shown = (testID: string) => screen.getByTestId(testID, hidden);
const dots = () => screen.queryAllByTestId('flow-dot', hidden);
const SUNNY = { grid: [-400, -350, -250], solar: [1000, 1000, 1000] };
const grey = { color: palettes.light.muted };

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

describe('wiring', () => {
  const REVERSED = { grid: [-300, -300, -300], solar: [800, 800, -800] };

  it('does not offer to flip a clamp back before the meter has obeyed', async () => {
    const { stream } = await openLiveMeter(DashboardPage);
    await stream(REVERSED, 20);
    expect(screen.queryByTestId('wiring-fault')).toBeNull();
    await pass(20_000);
    fireEvent.press(screen.getByText('Flip this clamp'));
    await pass(3000);
    expect(screen.getByText('Flipped')).toBeTruthy();
    expect(screen.queryByTestId('wiring-fault')).toBeNull();
  });

  it('keeps the warning and says why when the flip fails', async () => {
    const { stream, backend } = await openLiveMeter(DashboardPage);
    await stream(REVERSED, 40);
    backend.reachable = false;
    fireEvent.press(screen.getByText('Flip this clamp'));
    await pass(100);
    expect(screen.getByText(/could not be reached/)).toBeTruthy();
    expect(screen.getByText('The solar clamp on B looks reversed')).toBeTruthy();
  });

  it('keeps a dismissed warning away until it is asked for', async () => {
    const { stream } = await openLiveMeter(DashboardPage);
    await stream(REVERSED, 40);
    fireEvent.press(screen.getByLabelText('Dismiss'));
    await pass(5000);
    expect(screen.queryByTestId('wiring-fault')).toBeNull();
    fireEvent.press(screen.getByText('Show it'));
    await pass(100);
    expect(screen.getByTestId('wiring-fault')).toBeTruthy();
  });
});
