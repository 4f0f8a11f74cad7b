import { expect, expectAccessible, signIn, test } from './support/fixtures';
import { loseNextReply } from './support/lost-reply';

test('the profile and password are changed, and signing out clears the phone', async ({
  page,
  site,
  openApp,
  account,
  server,
}) => {
  await site.addMeter({ name: 'Barn' });
  const deviceTokens = () => server.db.selectFrom('deviceTokens').selectAll().execute();
  const stored = () => page.evaluate('JSON.stringify(localStorage)');
  await openApp('account');

  await page.getByRole('button', { name: 'Display name' }).click();
  await page.getByLabel('Your name').fill('Ada');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Currency' }).click();
  await page.getByLabel('Search').fill('japan');
  await page.getByRole('button', { name: 'JPY' }).click();
  await expect(page.getByRole('button', { name: 'Currency: JPY' })).toBeVisible();
  expect((await account.get('/me')).body).toMatchObject({ displayName: 'Ada', currency: 'JPY' });
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill('not the one');
  await page.getByLabel('New password').fill('a new password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('This is not your current password.')).toBeVisible();
  await page.getByLabel('Current password').fill(account.password);
  await loseNextReply(page, 'POST', '**/me/password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('The server did not confirm this')).toBeVisible();
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('Password changed.')).toBeVisible();

  await page.getByRole('tab', { name: 'Meters' }).click();
  await expect.poll(stored).toContain('Barn');
  expect(await deviceTokens()).toHaveLength(1);
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await expect.poll(stored).not.toMatch(/Barn|refreshToken|example\.com/);
  expect(await deviceTokens()).toEqual([]);

  await signIn(page, { email: account.email, password: 'a new password' });
  await expect(page.getByText('Barn')).toBeVisible();
});

test('deleting the account asks first, and says so though the reply is lost', async ({
  page,
  openApp,
  account,
}) => {
  await openApp('account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expectAccessible(page);
  expect((await account.get('/me')).status).toBe(200);
  await loseNextReply(page, 'DELETE', '**/me');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('Your account and all of its data were deleted.')).toBeVisible();
  await expect(page.getByText(/session has ended|did not confirm/)).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect((await account.get('/me')).status).toBe(401);
});
