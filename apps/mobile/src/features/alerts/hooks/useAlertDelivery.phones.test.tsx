import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import * as TaskManager from 'expo-task-manager';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useAuthStore } from '@/stores/authStore';
import { fakeBackend } from '@/testing/fakeBackend';
import { native } from '@/testing/nativeModules';
import { tapOn } from '@/testing/phone';
import { renderPage } from '@/testing/render';
import { notifier } from '../services/notifier';
import { createLocalPushGateway } from '../testing/localPushGateway';
import { useAlertDelivery } from './useAlertDelivery';
import { useUnreadAlertCount } from './useAlertEvents';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
  unregisterTaskAsync: async () => {},
}));

const schedule = native.ExpoNotificationScheduler.scheduleNotificationAsync;
const shownIds = () => schedule.mock.calls.map(([identifier]) => identifier);
const runBackgroundTask = jest.mocked(TaskManager.defineTask).mock
  .calls[0]![1] as () => Promise<number>;
const settle = (action = () => {}) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(100);
  });
const returnToForeground = () =>
  settle(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

async function openApp() {
  const gateway = createLocalPushGateway();
  function Tabs() {
    useAlertDelivery(gateway);
    useUnreadAlertCount();
    return null;
  }
  const view = renderPage(Tabs);
  await settle();
  return { gateway, ...view };
}

let backend, meter;
beforeEach(async () => {
  jest.clearAllMocks();
  backend = await fakeBackend();
  meter = backend.addMeter({ name: 'Barn' });
});

test('an event that comes live, in the history and in the background is shown once', async () => {
  const { gateway } = await openApp();
  expect(gateway.token).toBe('installation-id');
  const event = backend.addEvent(meter, { kind: 'import_above', thresholdW: 3000, valueW: 4200 });
  await settle(() => {
    gateway.inject(event);
    gateway.inject(event);
    void runBackgroundTask();
  });
  await returnToForeground();

  expect(schedule.mock.calls).toMatchObject([
    [
      event.id,
      { title: 'Barn', body: 'Barn is importing 4.20\u00a0kW, above 3.00\u00a0kW' },
      Platform.OS === 'android' ? { type: 'channel', channelId: 'alerts' } : null,
    ],
  ]);
});

test('signing in does not replay old alerts, but missed ones are caught up in order', async () => {
  backend.addEvent(meter);
  await openApp();
  const missed = [backend.addEvent(meter), backend.addEvent(meter)];
  backend.addEvent(meter, { read: true });
  await returnToForeground();
  expect(shownIds()).toEqual(missed.map(({ id }) => id));
});

test('the background task works in an app that was started without its screens', async () => {
  (await openApp()).unmount();
  useAuthStore.setState(useAuthStore.getInitialState());
  const event = backend.addEvent(meter);
  backend.reachable = false;
  expect(await runBackgroundTask()).toBe(2);
  backend.reachable = true;
  expect(await runBackgroundTask()).toBe(1);
  expect(shownIds()).toEqual([event.id]);
});

test('Android has its channel before the prompt, which it would not show otherwise', async () => {
  const { setNotificationChannelAsync } = native.ExpoNotificationChannelManager;
  let channels;
  native.ExpoNotificationPermissionsModule.requestPermissionsAsync.mockImplementationOnce(() => {
    channels = setNotificationChannelAsync.mock.calls.map(([id]) => id);
  });
  await notifier.askPermission();
  expect(channels).toEqual(Platform.OS === 'android' ? ['alerts'] : []);
});

test('the system is told to show a notification while the app is open', async () => {
  await settle(() =>
    DeviceEventEmitter.emit('onHandleNotification', { id: 'a', ...tapOn('a', {}) }),
  );
  expect(native.ExpoNotificationsHandlerModule.handleNotificationAsync.mock.calls).toMatchObject([
    ['a', { shouldShowBanner: true }],
  ]);
});

test('a tap opens the meter and reads the event', async () => {
  const { gateway, navigation } = await openApp();
  await settle(() => gateway.inject(backend.addEvent(meter)));
  const [id, { data }] = schedule.mock.lastCall;
  await settle(() => DeviceEventEmitter.emit('onDidReceiveNotificationResponse', tapOn(id, data)));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Dashboard',
    params: { meterId: meter.id },
  });
  expect(backend.state.events[0].read).toBe(true);
});
