import { wizardOn } from '../../harness/wizard';
import { test } from '../support/fixtures';
import { addJumpyMeter } from '../support/history';
import { press, unroll } from '../support/money';
import { JUNE_AFTERNOON } from './solar-home';

test.use({ startAt: JUNE_AFTERNOON });

test('history', async ({ page, server, account, openApp, shot }) => {
  const { id } = await addJumpyMeter(server, account, [65_536, 738_000, 2 ** 31]);
  await account.post(`/meters/${id}/erasures`, {
    from: '2026-06-14T06:00',
    to: '2026-06-14T18:00',
  });
  await openApp(`meters/${id}/history`);
  await press(page, /^Import 65/);
  await shot('history-count');
  await press(page, 'Count it');
  await page.getByText('Counted', { exact: true }).waitFor();
  await press(page, /^Erase a period/);
  await page.getByRole('switch', { name: 'Whole days' }).click();
  await page.getByText(/^Takes out/).waitFor();
  await shot('history-erase');
  await press(page, 'Close');
  await unroll(page);
  await shot('history');
});

test('replacing a meter', async ({ page, site, openApp, shot }) => {
  await site.addMeter({ channels: 3, name: 'Family home' });
  const { meter } = await site.addNewMeter({ channels: 6 });
  const wizard = wizardOn(page);
  await openApp('setup');
  await wizard.pickMeter(meter.serial);
  await wizard.card('Home').click();
  await wizard.enterPassword();
  await wizard.card('Replacing a meter?').waitFor();
  await shot('setup-may-replace');
  await wizard.card('Replacing a meter?').click();
  await shot('setup-replace');
});
