import { readFile } from 'node:fs/promises';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { PHASES } from '@smart-meter/core/meter';
import { fixedPower } from '@smart-meter/simulator/sources/scripted';
import { wizardOn } from '../harness/wizard';
import { clampTestOn } from './support/clamp-test';
import { expect, expectAccessible, test } from './support/fixtures';

const NIGHT = { gridW: [300, 150, 420], solarW: 0 };
const SUNSHINE = { gridW: [-900, -1050, -780], solarW: 3600 };

test('from the box to a proven install, with one clamp reversed and two swapped', async ({
  page,
  site,
  clock,
  openApp,
  account,
}) => {
  const faults = ['reversed-grid-R', 'swapped-grid-YB'] as const;
  const { meter } = await site.addNewMeter({ channels: 6, power: NIGHT, faults });
  const wizard = wizardOn(page);
  const kettle = clampTestOn(page, meter, clock);
  await openApp('setup');
  await wizard.pickMeter(meter.serial);
  await wizard.card('Home').click();
  await wizard.enterPassword();
  await page.getByRole('switch', { name: 'Alert me when something is wrong' }).click();
  await expect.poll(async () => (await account.get('/alert-settings')).body.allMeters).toBe(true);
  await wizard.button('Check the installation').click();

  await wizard.reach('About the site');
  await page.getByRole('radiogroup', { name: 'Is there a battery?' }).getByText('No').click();
  await wizard.card('Main fuse').click();
  await page.getByLabel('Rating for each phase').fill('35');
  await wizard.button('Save').click();
  await expect(wizard.card('Main fuse')).toContainText('35');
  await expectAccessible(page);
  await wizard.button('Continue').click();
  await wizard.reach('The signal is good');
  await wizard.button('Continue').click();

  await kettle.boil('R', 'Clamp R is reversed');
  await expectAccessible(page);
  await kettle.cure('Flip this clamp', 'Flip');
  await expect(kettle.row('grid', 'R')).toContainText('Not tested');
  await kettle.boil('R', 'Clamp R is corrected');
  await kettle.boil('Y', 'Clamp B is on another phase');
  await kettle.cure('Pair it with its phase', 'Change');
  await kettle.boil('Y', 'Clamp Y is corrected');
  await kettle.boil('B', 'Clamp B is corrected');
  await wizard.button('Continue').click();

  await kettle.until('in the next sunshine');
  await expect(kettle.row('solar', 'R')).toContainText('Not yet possible');
  await wizard.button('Continue').click();
  await wizard.reach('Not every clamp is tested');
  await wizard.button('Save the record').click();

  await expect(page.getByTestId('record')).toContainText(account.email);
  await expectAccessible(page);
  const downloading = page.waitForEvent('download');
  await wizard.button('Share the record').click();
  expect(await readFile(await (await downloading).path(), 'utf8')).toMatch(
    /Grid Y.*?Corrected.*?On input B/s,
  );
  expect(meter.config).toMatchObject({
    invert: [true, false, false, false, false, false],
    phaseOf: ['R', 'B', 'Y', 'R', 'Y', 'B'],
  });

  await wizard.button('Back').click();
  await expect(page.getByTestId('phase-Y').filter({ visible: true })).toContainText('0.15');

  meter.setSource(fixedPower(SUNSHINE));
  await clock.skip(MINUTE_MS);
  await wizard.button(/^Health/).click();
  await expect(page.getByTestId('check-solar_clamps')).toContainText('Passed');
  await expect(page.getByTestId('verdict')).toContainText('Nothing wrong so far');
});

test('an unplugged clamp fails the record, and a reversed solar clamp is cured in sunshine', async ({
  page,
  site,
  clock,
  openApp,
  account,
}) => {
  const faults = ['unplugged-grid-Y', 'reversed-solar-B', 'weak-signal'] as const;
  const meter = await site.addMeter({ channels: 6, power: SUNSHINE, faults });
  const wizard = wizardOn(page);
  const kettle = clampTestOn(page, meter, clock);
  await openApp(`meters/${meter.id}/settings`);
  await wizard.card('Check the installation').click();
  await wizard.button('Continue').click();
  await wizard.reach('The signal is weak');
  await wizard.button('Continue').click();

  await kettle.switchOn('Y');
  await wizard.button('It is on, and nothing happens').click();
  await kettle.until('Clamp Y reads nothing');
  await wizard.button('Skip the rest').click();
  await kettle.until('Solar reads backwards');
  await kettle.cure('Flip this clamp', 'Flip');
  await kettle.until('Corrected');
  await wizard.button('Continue').click();

  // The reply is lost, and the retry must not make a second record.
  await page.route('**/commissioning', async (route) => (await route.fetch(), route.abort()), {
    times: 1,
  });
  await wizard.button('Save the record').click();
  await page.getByText('did not confirm').waitFor();
  await wizard.button('Save the record').click();
  await expect(page.getByTestId('record')).toContainText('The installation has a fault');
  const outcomes = ['not_tested', 'unplugged', 'not_tested', 'passed', 'passed', 'corrected'];
  expect((await account.get(`/meters/${meter.id}/commissioning`)).body).toMatchObject([
    { rssi: -84, clamps: outcomes.map((outcome) => ({ outcome })) },
  ]);
});

test('a skipped check leaves the meter unchecked, and a later record goes to the next owner', async ({
  page,
  site,
  clock,
  server,
  openApp,
  account,
}) => {
  const { meter } = await site.addNewMeter({ channels: 6, power: SUNSHINE });
  const wizard = wizardOn(page);
  const kettle = clampTestOn(page, meter, clock);
  await openApp('setup');
  await wizard.pickMeter(meter.serial);
  await wizard.card('Home').click();
  await wizard.enterPassword();
  await wizard.button('Finish').click();
  await clock.skip(MINUTE_MS);
  await wizard.button('Health: The installation is unchecked').click();
  await expect(page.getByTestId('check-solar_clamps')).toContainText('Passed');
  await wizard.reach('The installation is unchecked');

  for (const label of ['Check the installation', 'Continue', 'Continue']) {
    await wizard.button(label).click();
  }
  for (const phase of PHASES) await kettle.boil(phase, `Clamp ${phase} is right`);
  await wizard.button('Continue').click();
  await kettle.until('of solar');
  await wizard.button('Continue').click();
  await wizard.button('Save the record').click();
  await page.getByTestId('record').waitFor();
  await wizard.button('Back').click();
  await expect(page.getByTestId('check-grid_clamps')).toContainText('Passed');

  const buyer = await server.addUser();
  const [{ id }] = (await account.get('/meters')).body;
  const { code } = (await account.post(`/meters/${id}/transfer`, {})).body;
  await buyer.post('/transfer/redeem', { code });
  await openApp(`meters/${id}/record`, buyer);
  await expect(page.getByTestId('record')).toContainText('Every clamp passed its test');
  await expect(page.getByTestId('record')).toContainText(account.email);
});

test('early firmware cannot pair a clamp anew, so swapped clamps get advice and no flip', async ({
  page,
  site,
  clock,
  openApp,
}) => {
  const meter = await site.addMeter({
    channels: 3,
    power: NIGHT,
    faults: ['swapped-grid-RY'],
    oldFirmware: true,
  });
  await openApp(`meters/${meter.id}/commissioning?step=clamps`);
  await clampTestOn(page, meter, clock).boil('R', 'Clamp Y is on another phase');
  await expect(page.getByText('Have an electrician move it')).toBeVisible();
  await expect(page.getByRole('button', { name: /Flip|Pair/ })).toHaveCount(0);
});

test('a flip is confirmed, waits for an offline meter, and leaves the other clamps alone', async ({
  page,
  site,
  openApp,
  account,
}) => {
  const meter = await site.addMeter({ channels: 6, power: SUNSHINE });
  const { button } = wizardOn(page);
  // This phone hears of no change, as in a cellar.
  await page.routeWebSocket('**/live*', () => {});
  await openApp(`meters/${meter.id}/installer`);
  const flip = page.getByRole('switch', { name: 'Flip Grid clamp R' });
  await flip.waitFor();
  await expectAccessible(page);
  meter.leaveNetwork();
  await account.patch(`/meters/${meter.id}`, { clamps: [{ channel: 5, invert: true }] });

  await flip.click();
  await button('Cancel').click();
  await expect(flip).not.toBeChecked();
  await flip.click();
  await button('Flip').click();
  await expect(page.getByText('the meter does not have it yet')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Flip Solar clamp B' })).toBeChecked();
  meter.joinNetwork();
  await expect.poll(() => meter.config.invert).toEqual([true, false, false, false, false, true]);
});
