import { startCommand } from '../harness/built-server';
import { expect, signIn, test } from './support/fixtures';
import { wizardOn } from '../harness/wizard';

test('a meter that waits in the demo joins with the printed Wi-Fi password', async ({
  browser,
}, testInfo) => {
  const demo = await startCommand(
    ['demo'],
    { PORT: '0', DATA_DIR: testInfo.outputPath() },
    'Ctrl-C',
  );
  // Not the fixture's page: this one has to find the demo's radio by itself.
  const page = await browser.newPage();
  try {
    const printed = (label: string) => new RegExp(`${label} {2,}(.+)`).exec(demo.output)![1];
    const serial = /(\S+) \(/.exec(demo.output)![1];
    const wizard = wizardOn(page);
    await page.goto(printed('Open'));
    await signIn(page, { email: printed('Email'), password: printed('Password') });
    await wizard.button('Add a meter').click();
    await wizard.pickMeter(serial);
    await wizard.card(printed('Wi-Fi')).click();
    await wizard.enterPassword(printed('Wi-Fi key'));
    await expect(page.getByLabel('Meter name')).toHaveValue(serial);
  } finally {
    await page.close();
    await demo.stop('SIGINT');
  }
});
