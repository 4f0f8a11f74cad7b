import { screen } from '@testing-library/react-native';
import { insightsOf } from '@/features/energy/testing/answers';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { fakeBackend } from '@/testing/fakeBackend';
import { renderPage } from '@/testing/render';
import { InsightsPage } from './InsightsPage';

test('figures from an earlier day do not pass for today’s when the server is out of reach', async () => {
  const backend = await fakeBackend();
  const meter = backend.addMeter({ kind: 'solar_6ch' });
  const updatedAt = new Date(2026, 5, 18, 14, 5).getTime();
  jest.setSystemTime(new Date(2026, 5, 20));
  queryClient.setQueryData(queryKeys.meters, [meter]);
  queryClient.setQueryData(queryKeys.ofMeter(meter.id, 'insights'), insightsOf(), { updatedAt });
  backend.reachable = false;

  renderPage(InsightsPage, { meterId: meter.id });
  expect(await screen.findByText(/^As of 18 Jun.*14:05$/)).toBeOnTheScreen();
  expect(screen.getByTestId('lifetime-savings')).toBeOnTheScreen();
});
