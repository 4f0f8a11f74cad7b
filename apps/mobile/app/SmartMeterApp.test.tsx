import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { useAuthStore } from '@/stores/authStore';
import { fakeBackend } from '@/testing/fakeBackend';
import { SmartMeterApp } from './SmartMeterApp';

// The browser tests run the `.web` twins. Here the whole app starts with the phone's own modules.

jest.mock('@/features/live/services/liveSocket', () => ({
  openLiveSocket: () => ({ send() {}, close() {} }),
}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => {} }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => {},
  getPermissionsAsync: async () => ({ granted: true }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: () => {},
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}));

/** As after a cold start: only the stored refresh token says who is signed in. */
async function install() {
  const meter = (await fakeBackend()).addMeter({ name: 'Barn', kind: 'solar_6ch' });
  useAuthStore.setState(useAuthStore.getInitialState());
  return meter;
}

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const heading = (name: string) => screen.findByRole('heading', { name });

test('every screen opens without a module or a prop that only a browser accepts', async () => {
  await install();
  render(<SmartMeterApp />);
  await press(/^Barn/);
  for (const page of ['Statistics', 'Insights', 'Meter settings']) {
    await press(page);
    await heading(page);
    await press('Back');
  }
  await press('Meter settings');
  await press(/^Tariff/);
  await screen.findByLabelText('Import price');
  for (let pages = 3; pages > 0; pages--) await press('Back');
  await press('Add a meter');
  await heading('Set up over Bluetooth');
  await press('Cancel');
  for (const name of ['Alerts', 'Account']) {
    fireEvent.press(await screen.findByRole('tab', { name }));
    expect(await heading(name)).toBeOnTheScreen();
  }
});

test('a notification that starts the app opens its meter, with the list behind it', async () => {
  const { id: meterId } = await install();
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({
    notification: { request: { identifier: 'event', content: { data: { meterId } } } },
  } as never);
  render(<SmartMeterApp />);
  await heading('Barn');
  await press('Back');
  expect(await heading('Meters')).toBeOnTheScreen();
});
