import { test } from '../support/fixtures';
import { answer, chooseImport, GERMAN_FILE, PORTAL_REPORT } from '../support/imports';
import { press, unroll } from '../support/money';
import { addSolarHome, JUNE_AFTERNOON } from './solar-home';

test.use({ startAt: JUNE_AFTERNOON });

test('imports', async ({ page, site, openApp, shot, account }) => {
  const meter = await addSolarHome(site, 3);
  await account.patch(`/meters/${meter.id}`, { systemCost: '9000', savedBefore: '800' });
  await openApp(`meters/${meter.id}/import`);
  await page.getByText('Add your earlier history').waitFor();
  await shot('import-choose');
  await chooseImport(page, 'notes.csv', 'Some notes');
  await page.getByText('This file cannot be read').waitFor();
  await shot('import-refused');

  await chooseImport(page, 'zähler.csv', GERMAN_FILE);
  await answer(page, /Which date/, /3 Jun 2025/);
  await unroll(page);
  await shot('import-questions');
  await page.setViewportSize({ width: 390, height: 844 });
  await press(page, 'Choose another file');

  await chooseImport(page, 'Yearly report 2025.csv', PORTAL_REPORT);
  await page.getByRole('slider').waitFor();
  await shot('import-review');
  await press(page, 'Add to history');
  await page.getByText('Added to your history').waitFor();
  await shot('import-done');
});
