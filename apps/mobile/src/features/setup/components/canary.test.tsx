import '../testing/fakeBlePlx';
import { inspect } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CANARIES, leakingPlaces } from '@smart-meter/provisioning/testing/canary';
import { act } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { queryClient } from '@/lib/queryClient';
import { useAuthStore } from '@/stores/authStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { liveStoreOf } from '@/stores/liveStore';
import { Activity } from '../machine/Activity';
import * as machine from '../machine/transition';
import { connectWith, openWizard, passInApp, see, tap } from '../testing/screens';

// The browser's canary test covers the wire, the server, and the heap once the wizard has ended.
// This one looks inside the app while the wizard is running.

const whole = (value: unknown) =>
  inspect(value, { depth: 12, showHidden: true, maxArrayLength: null, maxStringLength: null });

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

function recordErrors() {
  const errors: unknown[] = [];
  const { keepTrying } = Activity.prototype;
  jest.spyOn(Activity.prototype, 'keepTrying').mockImplementation(function (link, work, report) {
    const watched = () => work().catch((error) => Promise.reject(errors[errors.push(error) - 1]));
    return keepTrying.call(this, link, watched, report);
  });
  return errors;
}

async function leaksOfASetup(plant?: (site: Awaited<ReturnType<typeof openWizard>>) => unknown) {
  const logs = (['log', 'info', 'warn', 'error', 'debug'] as const).map((level) =>
    jest.spyOn(console, level),
  );
  const errors = recordErrors();
  const transitions = jest.spyOn(machine, 'transition');
  const vault = jest.spyOn(SecureStore, 'setItemAsync');
  const site = await openWizard({ networks: [{ name: 'Home', password: CANARIES.right }] });
  const [navigation, stores, cache]: string[][] = [[], [], []];
  const look = () => {
    navigation.push(whole(site.navigation.getRootState()));
    stores.push(
      whole(
        [useAuthStore, useConnectionStore, liveStoreOf(site.record()!.id)].map((store) =>
          store.getState(),
        ),
      ),
    );
    const entries = [
      ...queryClient.getQueryCache().getAll(),
      ...queryClient.getMutationCache().getAll(),
    ];
    cache.push(whole(entries.map(({ state, options }) => [state, options])));
  };

  // The first try of each join is lost, so that errors are raised with the password in flight.
  let joins = 0;
  site.bluetooth.radioFault = (_, { length }) =>
    length === 480 && joins++ % 2 === 0 ? 'lose_reply' : undefined;
  await tap('Home');
  await connectWith({ 'Wi-Fi password': CANARIES.wrong });
  await see('Wrong password');
  await act(async () => plant?.(site));
  look();
  await connectWith({ 'Wi-Fi password': CANARIES.right });
  look();
  await tap('Finish');
  await passInApp(2000);
  look();

  expect(site.meter.wifi.saved?.password).toBe(CANARIES.right);
  return leakingPlaces({
    navigation,
    stores,
    cache,
    errors: errors.map(whole),
    states: transitions.mock.calls.map(whole),
    logs: logs.map(({ mock }) => whole(mock.calls)),
    storage: [whole([jest.mocked(AsyncStorage.multiSet).mock.calls, vault.mock.calls])],
    http: site.backend.calls.map(whole),
    air: site.bluetooth.air,
  });
}

it('keeps the Wi-Fi password out of all that the app holds, logs, throws or sends', async () => {
  expect(await leaksOfASetup()).toEqual([]);
});

it('finds planted leaks', async () => {
  const secret = Buffer.from(CANARIES.wrong);
  const leaks = await leaksOfASetup(async ({ navigation, bluetooth }) => {
    navigation.setParams({ draft: encodeURIComponent(CANARIES.wrong) });
    useConnectionStore.setState({ draft: secret.toString('hex') } as never);
    queryClient.setQueryData(['draft'], `x${secret}`);
    await AsyncStorage.setItem('draft', Buffer.from(`x${secret}`).toString('base64'));
    bluetooth.air.push(secret);
  });
  expect(leaks).toEqual(['navigation', 'stores', 'cache', 'storage', 'air']);
});
