import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { useAuthStore } from '@/stores/authStore';
import { fakeBackend } from '@/testing/fakeBackend';
import { renderPage } from '@/testing/render';
import { createLocalPushGateway } from '../testing/localPushGateway';
import { useAlertDelivery } from './useAlertDelivery';
import { useUnreadAlertCount } from './useAlertEvents';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
  unregisterTaskAsync: async () => {},
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: () => {},
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}));

const schedule = jest.mocked(Notifications.scheduleNotificationAsync);
const shownIds = () => schedule.mock.calls.map(([{ identifier }]) => identifier);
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
  schedule.mockClear();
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
    [{ content: { title: 'Barn', body: 'Barn is importing 4.20\u00a0kW, above 3.00\u00a0kW' } }],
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

test('the tap that starts the app is not lost: it opens the meter and reads the event', async () => {
  const { id } = backend.addEvent(meter);
  const request = { identifier: id, content: { data: { meterId: meter.id } } };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request } } as any);
  const { navigation } = await openApp();
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Dashboard',
    params: { meterId: meter.id },
  });
  expect(backend.state.events[0].read).toBe(true);
});
