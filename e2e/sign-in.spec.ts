import { expect, expectAccessible, signIn, test } from './support/fixtures';

test('acceptance 1: empty start', async ({ page }) => {
  await page.goto('/app/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expectAccessible(page);
  await signIn(
    page,
    { email: 'new@example.com', password: 'a long password' },
    { isNewAccount: true },
  );

  await expect(page.getByText('No meters yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add meter' })).toBeVisible();

  await page.reload();
  await expect(page.getByText('No meters yet')).toBeVisible();
  expect(await page.evaluate('JSON.stringify(localStorage)'), 'no JWT is stored').not.toContain(
    'eyJ',
  );
});

test('a failed sign-in shows a banner whose Retry starts it again', async ({ page, server }) => {
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await server.stop();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toContainText('The server could not be reached');

  await server.start();
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect((await popup).getByLabel('Email')).toBeVisible();
});

test('a session that the server has ended returns to Sign-in', async ({
  page,
  openApp,
  account,
}) => {
  await openApp();
  await expect(page.getByText('No meters yet')).toBeVisible();
  await account.post('/me/password', {
    currentPassword: account.password,
    newPassword: 'changed elsewhere',
  });
  await expect(page.getByText('Your session has ended')).toBeVisible();
});
