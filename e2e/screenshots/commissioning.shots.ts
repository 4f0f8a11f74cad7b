import { readFile } from 'node:fs/promises';
import { wizardOn } from '../../harness/wizard';
import { clampTestOn } from '../support/clamp-test';
import { test } from '../support/fixtures';

test.use({ startAt: '2026-06-15T11:00:00Z' });

const power = { gridW: [-900, -1050, -780], solarW: 3600 };

test('checking an installation', async ({ page, site, clock, openApp, account, shot }) => {
  const faults = ['swapped-grid-YB', 'reversed-solar-B', 'weak-signal'] as const;
  const meter = await site.addMeter({ name: 'Home', serial: 'SM-204817', power, faults });
  await account.patch('/me', { displayName: 'Solar installer' });
  const { button, reach } = wizardOn(page);
  const kettle = clampTestOn(page, meter, clock);
  await openApp(`meters/${meter.id}/record`);
  await reach('Not checked yet');
  await shot('record-none');
  await button('Check the installation').click();
  await shot('check-1-site');
  await page.getByRole('button', { name: 'Main fuse' }).click();
  await page.getByLabel('Rating for each phase').fill('35');
  await shot('check-1-fuse');
  await button('Save').click();
  await button('Continue').click();
  await shot('check-2-signal');
  await button('Continue').click();
  await shot('check-3-start');

  await kettle.switchOn('R');
  await shot('check-3-on');
  await kettle.until('Now switch it off');
  await shot('check-3-off');
  meter.switchKettleOff();
  await kettle.until('Clamp R is right');
  await kettle.boil('Y', 'is on another phase');
  await shot('check-3-swapped');
  await button('Pair it with its phase').click();
  await shot('check-3-confirm');
  await button('Change').click();
  await kettle.boil('Y', 'Clamp Y is corrected');
  await kettle.boil('B', 'Clamp B is corrected');
  await shot('check-3-done');
  await button('Continue').click();

  await kettle.until('Solar reads backwards');
  await shot('check-4-solar');
  await kettle.cure('Flip this clamp', 'Flip');
  await kettle.until('Corrected');
  await button('Continue').click();
  await shot('check-5-result');
  const downloading = page.waitForEvent('download');
  await button('Save the record').click();
  await button('Share the record').click();
  await shot('record');
  await button('Check again').scrollIntoViewIfNeeded();
  await shot('record-end');

  await openApp(`meters/${meter.id}/installer`);
  await reach('Grid clamps');
  await shot('installer-settings');
  await page.getByRole('radio', { name: 'Per phase' }).scrollIntoViewIfNeeded();
  await shot('installer-settings-end');

  await page.setViewportSize({ width: 794, height: 1300 });
  await page.goto('about:blank');
  await page.setContent(await readFile(await (await downloading).path(), 'utf8'));
  await shot('record-page');
});
