import { phone } from '../testing/fakeBlePlx';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Linking } from 'react-native';
import { fakeBackend } from '@/testing/fakeBackend';
import { refuse } from '@/testing/memory-api/state';
import { renderPage } from '@/testing/render';
import { MeterSetupPage } from '../../../../app/meter/MeterSetupPage';
import { phoneBluetooth } from '../bluetooth/phoneBluetooth';
import { HOME, SERIAL } from '../testing/rig';
import { connectWith, openWizard, passInApp, see, tap } from '../testing/screens';

const PASSWORD = 'Wi-Fi password';
const NAME = 'Network name';

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it('acceptance 9: Bluetooth denied', async () => {
  await fakeBackend();
  await phoneBluetooth.requestAccess();
  phone.state = 'Unauthorized';
  renderPage(MeterSetupPage);

  await see(/Bluetooth is the only way to reach it/);
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  phone.state = 'PoweredOn';
  await see('Choose your meter');
  await see('Meter not listed?');
});

it('asks for a password on WPA3 or unknown security, for none when open, and explains enterprise', async () => {
  const networks = (['wpa3', 'unknown', 'open', 'enterprise'] as const).map((security) => ({
    name: security,
    security,
  }));
  await openWizard({ networks });
  for (const name of ['wpa3', 'unknown', 'open']) {
    await tap(name);
    expect(screen.queryByLabelText(PASSWORD) !== null).toBe(name !== 'open');
    fireEvent.press(screen.getByLabelText('Back'));
  }
  await tap('enterprise');
  expect(screen.getByRole('button', { name: /Needs a user name/ })).toBeDisabled();

  await tap('open');
  await tap('Connect');
  await see('Your meter is online');
});

it('gives the reason for a name or password that cannot be, and sends nothing', async () => {
  const { bluetooth } = await openWizard({ networks: [] });
  await see('No networks found');
  await tap('Other network');
  const sentBefore = bluetooth.exchanges;

  await connectWith({ [NAME]: 'é'.repeat(17), [PASSWORD]: 'x'.repeat(7) });
  await see(/over 32 bytes/);
  await see(/at least 8 characters/);
  await connectWith({ [NAME]: 'é'.repeat(16), [PASSWORD]: 'x'.repeat(64) });
  await see(/at most 63 characters/);

  expect(screen.queryByText(/over 32 bytes/)).toBeNull();
  expect(screen.getByLabelText(PASSWORD)).toHaveDisplayValue('x'.repeat(64));
  expect(bluetooth.exchanges).toBe(sentBefore);
});

it('never trims, corrects or capitalises what is typed for a hidden network', async () => {
  const barn = { name: 'Barn ', password: ' hay bales ', hidden: true };
  const { meter } = await openWizard({ networks: [barn] });
  await tap('Other network');
  for (const label of [NAME, PASSWORD]) {
    const { props } = screen.getByLabelText(label);
    expect(props).toMatchObject({
      autoCapitalize: 'none',
      autoCorrect: false,
      autoComplete: 'off',
    });
    expect(props.maxLength).toBeUndefined();
  }
  await connectWith({ [NAME]: barn.name, [PASSWORD]: barn.password });
  await see('Your meter is online');
  expect(meter.wifi.saved).toEqual({ ssid: '4261726e20', password: barn.password });
});

it('offers the weakest network of a crowded block, one tap further', async () => {
  const networks = Array.from({ length: 20 }, (_, n) => ({ name: `Flat ${n}`, rssi: -50 - n }));
  await openWizard({ networks });
  await tap('Show 12 more networks');
  await tap('Flat 19');
  await see('No password needed');
});

it('hints at 2.4 GHz when Home-5G is not found, and keeps what was typed', async () => {
  await openWizard();
  await tap('Other network');
  await connectWith({ [NAME]: 'Home-5G', [PASSWORD]: HOME.password });
  await see('The meter could not find “Home-5G”');
  await see(/2\.4\sGHz/);
  expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Home-5G');
});

it('counts down, then says why the meter did not come online, with Retry and Back', async () => {
  await openWizard({ networks: [{ ...HOME, stuckAt: 'no_server' }] });
  await tap('Home');
  await connectWith({ [PASSWORD]: HOME.password });
  await passInApp(20_300);
  expect(screen.getByRole('timer')).toHaveTextContent('40seconds left');

  await see('Meter did not come online', 45_000);
  await see(/could not reach the server/);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  await tap('Back');
  expect(screen.getByLabelText(PASSWORD)).toHaveDisplayValue(HOME.password);
});

it("takes the system's back gesture as one step back, asking before typed text is lost", async () => {
  const { navigation } = await openWizard();
  await tap('Home');
  fireEvent.changeText(screen.getByLabelText(PASSWORD), 'half typ');
  act(() => navigation.goBack());
  await tap('Discard');
  await see('Choose a Wi-Fi network');
  act(() => navigation.goBack());
  await see('Choose your meter');
  act(() => navigation.goBack());
  await passInApp(0);
  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

it('shows a failed save and keeps the name, then finishes without a tariff', async () => {
  const { backend, navigation, record } = await openWizard();
  await tap('Home');
  await connectWith({ [PASSWORD]: HOME.password });
  await see('Your meter is online');
  fireEvent.changeText(screen.getByLabelText('Meter name'), 'Barn');

  backend.reachable = false;
  await tap('Finish');
  await see(/did not confirm this/);
  expect(record()!.name).toBe(SERIAL);

  backend.reachable = true;
  await tap('Finish');
  await passInApp(100);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Dashboard',
    params: { meterId: record()!.id },
  });
  expect([record()!.name, backend.state.tariffs.size]).toEqual(['Barn', 0]);
});

async function bringOnline() {
  const site = await openWizard();
  await tap('Home');
  await connectWith({ [PASSWORD]: HOME.password });
  await see('Your meter is online');
  return site;
}

it('stops saying that the meter is online once its readings stop', async () => {
  const { uplink } = await bringOnline();
  uplink.isOnline = false;
  await see('The readings have stopped', 20_000);
  fireEvent.press(screen.getByLabelText('Back'));
  await see('Choose a Wi-Fi network');
  expect(screen.queryByText('The meter is online already')).toBeNull();
});

it('saves nothing while a price is missing, and never puts the serial over a saved name', async () => {
  const { backend, record } = await bringOnline();
  fireEvent.changeText(screen.getByLabelText('Meter name'), 'Barn');
  fireEvent.changeText(screen.getByLabelText('Export price'), '0.08');
  await tap('Finish');
  await passInApp(500);
  expect(record()!.name).toBe(SERIAL);

  backend.on('PUT /meters/:id/tariff', () => refuse('internal'));
  fireEvent.changeText(screen.getByLabelText('Import price'), '0.31');
  await tap('Finish');
  await see(/did not confirm this/);
  fireEvent.press(screen.getByLabelText('Back'));
  await tap('Discard');
  await tap('Keep its present network');
  expect(screen.getByLabelText('Meter name')).toHaveDisplayValue('Barn');
});

it.each(['GMT+05:30', 'Etc/Unknown'])(
  'adds a meter from a phone in %s, and asks for its zone',
  async (timeZone) => {
    jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
    const { record } = await bringOnline();
    await tap('Finish');
    await see(/Choose the meter’s time zone/);
    fireEvent.press(screen.getByLabelText(/^Time zone/));
    fireEvent.changeText(screen.getByLabelText('Search'), 'India');
    await tap('Asia/Kolkata');
    await tap('Finish');
    await passInApp(500);
    expect(record()!.timezone).toBe('Asia/Kolkata');
  },
);
