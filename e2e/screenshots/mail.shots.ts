import { signIn } from '../support/fixtures';
import { test } from '../support/mail';
import { openSignInPage } from '../support/sign-in-page';

const visitor = { email: 'owner@example.com', password: 'a few words' };

test('mail in the account', async ({ page, linkTo, shot }) => {
  const press = (name: string) => page.getByRole('button', { name }).last().click();
  await signIn(page, visitor, { isNewAccount: true });
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByText('Your email is not verified').waitFor();
  await shot('mail-unverified');
  await press('Change email');
  await page.getByLabel('New email').fill('new@example.com');
  await page.getByLabel('Current password').fill(visitor.password);
  await shot('mail-change');
  await press('Send the link');
  await page.getByText('To sign in as').waitFor();
  await shot('mail-pending');
  await press('Delete account');
  const link = await linkTo('new@example.com', 'Confirm');
  await press('Delete everything');
  await page.getByText('were deleted').waitFor();
  await shot('account-deleted');
  await page.goto(link);
  await shot('server-link-expired');
});

test('the pages behind mailed links', async ({ page, server, linkTo, shot }) => {
  const user = await server.addUser(visitor.email);
  await user.post('/me/email-change', { email: 'new@example.com', password: user.password });
  await page.goto(await linkTo('new@example.com', 'Confirm'));
  await shot('server-confirm');
  await openSignInPage(page, server);
  await shot('server-sign-in-with-mail');
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await page.getByRole('heading', { name: 'Reset your password' }).waitFor();
  await page.getByLabel('Email').fill(user.email);
  await shot('server-forgot');
  await page.keyboard.press('Enter');
  await page.getByRole('heading', { name: 'Check your mail' }).waitFor();
  await shot('server-forgot-sent');
  await page.goto(await linkTo(user.email, 'Reset'));
  await shot('server-reset');
});
