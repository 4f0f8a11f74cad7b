import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useAuthStore } from '@/stores/authStore';
import { fakeBackend } from '@/testing/fakeBackend';
import { leaveApp, native } from '@/testing/nativeModules';
import { pressSystemBack, tapOn } from '@/testing/phone';
import { SmartMeterApp } from './SmartMeterApp';

// The browser tests run the `.web` twins. Here the whole app starts with the phone's own modules.

jest.mock('@/features/live/services/liveSocket', () => ({
  openLiveSocket: () => ({ send() {}, close() {} }),
}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => {} }));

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
  native.ExpoNotificationsEmitter.getLastNotificationResponse.mockReturnValueOnce(
    tapOn('event', { meterId }),
  );
  render(<SmartMeterApp />);
  await heading('Barn');
  await press('Back');
  expect(await heading('Meters')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back asks before it loses typed text, and leaves the app only from the first tab', async () => {
    await install();
    render(<SmartMeterApp />);
    for (const way of [/^Barn/, 'Meter settings', /^Tariff/]) await press(way);
    fireEvent.changeText(await screen.findByLabelText('Import price'), '0.31');
    await pressSystemBack();
    await screen.findByRole('button', { name: 'Discard' });
    await pressSystemBack();
    expect(screen.getByLabelText('Import price')).toHaveDisplayValue('0.31');
    await pressSystemBack();
    await press('Discard');
    for (const page of ['Meter settings', 'Barn']) {
      await heading(page);
      await pressSystemBack();
    }

    await press('Add a meter');
    await heading('Set up over Bluetooth');
    await pressSystemBack();
    fireEvent.press(await screen.findByRole('tab', { name: 'Account' }));
    await heading('Account');
    await pressSystemBack();
    await heading('Meters');
    expect(leaveApp).not.toHaveBeenCalled();
    await pressSystemBack();
    expect(leaveApp).toHaveBeenCalledTimes(1);
  });
}
