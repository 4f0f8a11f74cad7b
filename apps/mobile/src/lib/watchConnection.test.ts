import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useConnectionStore } from '@/stores/connectionStore';
import { fakeBackend } from '@/testing/fakeBackend';
import { watchConnection } from './watchConnection';

test('a network that returned while the app was suspended is found without being reported', async () => {
  const backend = await fakeBackend();
  const stop = watchConnection();
  const [, appStateChanged] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  useConnectionStore.setState({ hasNetwork: false });

  backend.reachable = false;
  appStateChanged('active');
  await waitFor(() => expect(useConnectionStore.getState().serverReachable).toBe(false));
  expect(useConnectionStore.getState().hasNetwork).toBe(false);

  backend.reachable = true;
  appStateChanged('active');
  await waitFor(() => expect(useConnectionStore.getState().hasNetwork).toBe(true));
  stop();
});
