import type { Page } from '@playwright/test';

/** The text of every server answer that the app has kept for its next start. */
export const storedAnswers = (page: Page) =>
  page.evaluate<string>(
    `Object.keys(localStorage).filter((key) => key.startsWith('answer-')).map((key) => localStorage[key]).join()`,
  );
