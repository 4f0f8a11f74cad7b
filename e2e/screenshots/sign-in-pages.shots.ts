import { test } from '../support/fixtures';
import { openSignInPage, submitCredentials } from '../support/sign-in-page';

test('the server’s sign-in pages', async ({ page, server, shot }) => {
  await openSignInPage(page, server);
  await shot('server-sign-in');
  await submitCredentials(page, { email: 'sam@example.com', password: 'not the one' });
  await page.getByRole('alert').waitFor();
  await shot('server-sign-in-refused');

  await openSignInPage(page, server, { screen: 'sign-up' });
  await shot('server-sign-up');
  await submitCredentials(page, { email: 'sam', password: 'short' });
  await page.getByText('Enter an email').waitFor();
  await shot('server-sign-up-errors');

  await openSignInPage(page, server, { redirect_uri: 'other://app' });
  await shot('server-sign-in-cannot-start');
});
