import { test } from '../support/fixtures';

test('account', async ({ page, context, openApp, server, shot }) => {
  const user = await server.addUser('owner@example.com');
  const press = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  await openApp('account', user);
  await page.getByText(user.email).waitFor();
  await shot('account');

  await press('Change password');
  await press('Save password');
  await shot('account-password-errors');
  await press('Close');

  await context.setOffline(true);
  await shot('account-offline');
  await press('Delete account');
  await press('Delete everything');
  await shot('account-delete-refused');
});
