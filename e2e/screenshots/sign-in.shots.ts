import { test } from '../support/fixtures';

test('sign-in', async ({ page, shot }) => {
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await shot('sign-in');
  await page.route('/health', (route) => route.abort());
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await shot('sign-in-failed');
});
