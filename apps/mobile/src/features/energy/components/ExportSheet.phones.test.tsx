import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareCsv } from '@/lib/sharedFiles';
import { endSession } from '@/lib/tokens';
import { fakeBackend } from '@/testing/fakeBackend';
import { native } from '@/testing/nativeModules';
import { pickDate } from '@/testing/phone';
import { renderInApp } from '@/testing/render';
import { energyService } from '../services/energy.service';
import { ExportButton } from './ExportButton';

const { shareAsync } = native.ExpoSharing;

async function openSheet() {
  const backend = await fakeBackend();
  const meter = backend.addMeter({ serial: 'SM-7', name: '../Barn' });
  const span = { first: '2026-06-01', last: '2026-06-10' };
  renderInApp(<ExportButton meter={meter} today="2026-06-18" span={span} granularity="day" />);
  fireEvent.press(screen.getByLabelText('Export as CSV'));
  return { backend, meter };
}

afterEach(() => jest.clearAllMocks());

test('the shared file holds the picked days, under a name that the meter’s cannot bend', async () => {
  const content = Uint8Array.of(0xef, 0xbb, 0xbf, 77);
  const csv = jest.spyOn(energyService, 'csv').mockResolvedValueOnce(content);
  const { meter } = await openSheet();

  await pickDate(/^First day/, new Date(2026, 5, 12, 23, 30));
  fireEvent.press(screen.getByText('Export file'));

  const { uri } = new File(Paths.cache, 'exports', 'SM-7_2026-06-12_2026-06-12_day.csv');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' })),
  );
  expect(csv).toHaveBeenCalledWith(meter.id, {
    granularity: 'day',
    from: '2026-06-12',
    to: '2026-06-13',
  });
  expect([...new File(uri).bytesSync()]).toEqual([...content]);
  await waitFor(() => expect(screen.queryByText('Export file')).toBeNull());
});

test('a failed download is shown, and nothing is shared', async () => {
  const { backend } = await openSheet();
  backend.reachable = false;
  fireEvent.press(screen.getByText('Export file'));

  expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('an exported file does not outlive the sign-out', async () => {
  await shareCsv('history.csv', Uint8Array.of(77));
  const file = new File(shareAsync.mock.calls[0][0]);
  expect(file.exists).toBe(true);

  await endSession();
  expect(file.exists).toBe(false);
});

test('days without readings are said to be so, and no bare header is shared', async () => {
  await openSheet();
  jest.spyOn(energyService, 'csv').mockResolvedValueOnce(Uint8Array.of(115, 13, 10));
  fireEvent.press(screen.getByText('Export file'));
  expect(await screen.findByText(/nothing to export/)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a double tap exports once', async () => {
  const csv = jest.spyOn(energyService, 'csv').mockResolvedValue(Uint8Array.of(115, 10, 49, 10));
  await openSheet();
  fireEvent.press(screen.getByText('Export file'));
  fireEvent.press(screen.getByText('Export file'));
  await waitFor(() => expect(screen.queryByText('Export file')).toBeNull());
  expect(shareAsync).toHaveBeenCalledTimes(1);
  csv.mockRestore();
});
