import { expect, expectAccessible, signIn } from './support/fixtures';
import { test } from './support/mail';
import { openSignInPage } from './support/sign-in-page';

const visitor = { email: 'sam@example.com', password: 'a few words' };

test('a new account verifies its address, asks for alerts by mail, and moves to another', async ({
  page,
  context,
  linkTo,
}) => {
  async function confirm(link: string) {
    const browser = await context.newPage();
    await browser.goto(link);
    await expectAccessible(browser);
    await browser.getByLabel('Password', { exact: true }).fill(visitor.password);
    await browser.getByRole('button', { name: 'Confirm' }).click();
    await expect(browser.getByRole('heading', { name: 'Address confirmed' })).toBeVisible();
    await browser.close();
  }
  await signIn(page, visitor, { isNewAccount: true });
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('Your email is not verified')).toBeVisible();
  await expectAccessible(page);
  await confirm(await linkTo(visitor.email, 'Verify'));
  await expect(page.getByText('Your email is not verified')).toHaveCount(0);
  await page.getByRole('switch', { name: 'Alerts by mail' }).click();

  await page.getByRole('button', { name: 'Change email' }).click();
  await page.getByLabel('New email').fill('sam@gmail,com');
  await page.getByLabel('Current password').fill(visitor.password);
  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await page.getByLabel('New email').fill('sam@example.org');
  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect(page.getByText('To sign in as sam@example.org')).toBeVisible();
  await confirm(await linkTo('sam@example.org', 'Confirm'));

  await expect(page.getByRole('button', { name: 'Change email sam@example.org' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Alerts by mail' })).toBeChecked();
});

test('a forgotten password is reset from the sign-in page', async ({
  page,
  server,
  account,
  linkTo,
}) => {
  await openSignInPage(page, server);
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await page.getByRole('heading', { name: 'Reset your password' }).waitFor();
  await page.getByLabel('Email').fill(account.email);
  await page.getByRole('button', { name: 'Send the link' }).click();
  await page.getByRole('link', { name: 'Back to sign-in' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();

  await page.goto(await linkTo(account.email, 'Reset'));
  await expectAccessible(page);
  await page.getByLabel('Password', { exact: true }).fill('a new password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Password changed' })).toBeVisible();
  await signIn(page, { email: account.email, password: 'a new password' });
  await expect(page.getByText('No meters yet')).toBeVisible();
});
