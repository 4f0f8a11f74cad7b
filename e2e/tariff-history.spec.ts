import { wizardOn } from '../harness/wizard';
import { expect, expectAccessible, test } from './support/fixtures';
import { press } from './support/money';
import { burstsAt, tariffFormOn } from './support/tariff-form';

test.use({ startAt: '2026-06-18T10:05:00Z' });

test('a meter that is deleted and added again keeps its past prices, system cost and zone', async ({
  page,
  site,
  openApp,
  account,
}) => {
  const meter = await site.addMeter({
    ...burstsAt({ solarW: 50_000, gridW: 50_000 }, '2026-06-02T06:00Z'),
    timezone: 'Asia/Kolkata',
  });
  const [form, wizard] = [tariffFormOn(page), wizardOn(page)];
  const read = async (path = '') => (await account.get(`/meters/${meter.id}${path}`)).body;
  await openApp(`meters/${meter.id}/tariff`);
  await form.prices('0.30', '0.08');
  await form.review();
  await form.save();
  await account.patch(`/meters/${meter.id}`, { systemCost: '9000' });

  await openApp(`meters/${meter.id}/settings`);
  await press(page, 'Delete meter');
  await wizard.button('Delete').click();
  site.advertise(meter);
  await wizard.button('Add meter').click();
  await wizard.pickMeter(meter.serial);
  await wizard.card('Home').click();
  await wizard.enterPassword();
  await wizard.reach('Your meter is online');
  await expect(form.field('Import price')).toHaveValue('');
  await form.prices('0.50', '0.10');
  await wizard.button('Finish').click();

  await expect.poll(() => read('/tariff')).toMatchObject({ importPrice: '0.5' });
  expect(await read()).toMatchObject({ systemCost: '9000', timezone: 'Asia/Kolkata' });
  await openApp(`meters/${meter.id}/bill`);
  await expect(page.getByTestId('total-so-far')).toHaveText('€30.00');
});

test('the owner of a meter without a zone is asked for it, once', async ({
  page,
  server,
  account,
  openApp,
}) => {
  const meter = await server.addMeter({ owner: account });
  await openApp(`meters/${meter.id}`);
  const question = page.getByTestId('zone-question').filter({ visible: true });
  await expect(question).toContainText('counted in UTC');
  await expectAccessible(page);
  await question.getByRole('button', { name: 'Use Europe/Berlin' }).click();

  await expect(question).toHaveCount(0);
  expect((await account.get(`/meters/${meter.id}`)).body).toMatchObject({
    timezone: 'Europe/Berlin',
    timezoneAssumed: false,
  });
});
