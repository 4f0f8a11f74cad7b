import type { Page } from '@playwright/test';
import { openSignIn } from '@smart-meter/server/testing/browser-sign-in';

/** Opens the server's own page, as the phone app's browser does. */
export async function openSignInPage(page: Page, server: { url: string }, query = {}) {
  await page.goto((await openSignIn(server, query)).address);
}

export async function submitCredentials(page: Page, user: { email: string; password: string }) {
  await page.getByLabel('Email').fill(user.email);
  await page.getByLabel('Password').fill(user.password);
  await page.getByRole('button', { name: /Sign in|Create account/ }).click({ noWaitAfter: true });
}
