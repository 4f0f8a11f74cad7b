import { expect, expectAccessible, test } from './support/fixtures';
import { openSignInPage, submitCredentials } from './support/sign-in-page';

test('a wrong password keeps the email, and the right one gets past the page’s policy', async ({
  page,
  server,
  account,
}) => {
  const blocked: string[] = [];
  page.on('console', (line) => /Content.Security/i.test(line.text()) && blocked.push(line.text()));
  await openSignInPage(page, server);
  await submitCredentials(page, { email: account.email, password: 'not the one' });

  await expect(page.getByRole('alert')).toHaveText('The email or the password is wrong.');
  await expect(page.getByLabel('Email')).toHaveValue(account.email);
  await expect(page.getByLabel('Password')).toBeFocused();
  await page.getByRole('button', { name: 'Show' }).click();
  await expect(page.getByLabel('Password')).toHaveAttribute('type', 'text');

  const toPhoneApp = page.waitForRequest(/^com\.example\.smartmeter:\/auth\?code=\w+&state=/);
  await submitCredentials(page, account);
  await toPhoneApp;
  expect(blocked).toEqual([]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the pages and their errors are accessible, ${colorScheme}`, async ({ page, server }) => {
    await page.emulateMedia({ colorScheme });
    await openSignInPage(page, server);
    await submitCredentials(page, { email: 'nobody@example.com', password: 'a few words' });
    await expect(page.getByRole('alert')).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('link', { name: 'Create an account' }).click();
    await submitCredentials(page, { email: 'nobody', password: 'short' });
    await expect(page.getByLabel('Password')).toHaveAccessibleDescription(/8 to 256 characters/);
    await expectAccessible(page);

    await page.setViewportSize({ width: 320, height: 568 });
    await page.evaluate('document.documentElement.style.fontSize = "200%"');
    expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  });
}
