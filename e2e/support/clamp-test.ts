import type { Page } from '@playwright/test';
import { SECOND_MS } from '@smart-meter/core/clock';
import type { Phase } from '@smart-meter/core/meter';
import type { RunningClock } from '../../harness/running-clock';
import type { SiteMeter } from '../../harness/test-site';
import { wizardOn } from '../../harness/wizard';

/** The guided clamp test, as a person with a kettle works it. */
export function clampTestOn(page: Page, meter: SiteMeter, clock: RunningClock) {
  const { button } = wizardOn(page);

  /** Hurries the meter's readings along until the screen says this. */
  async function until(text: string | RegExp) {
    const shown = page.getByText(text).filter({ visible: true }).first();
    for (let readings = 0; readings < 60 && !(await shown.isVisible()); readings++) {
      await clock.skip(SECOND_MS);
      await page.waitForTimeout(100);
    }
    await shown.waitFor();
  }

  async function switchOn(phase: Phase) {
    await button(/^(Start the test|Test again|Test the next phase)$/).click();
    await until('Switch the kettle on now');
    meter.switchKettleOn(phase);
  }

  return {
    until,
    switchOn,
    async boil(phase: Phase, verdict: string) {
      await switchOn(phase);
      await until('Now switch it off');
      meter.switchKettleOff();
      await until(verdict);
    },
    async cure(offer: string, confirmation: string) {
      await button(offer).click();
      await button(confirmation).click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
    row: (clamp: 'grid' | 'solar', phase: Phase) =>
      page.getByTestId(`clamp-${clamp}-${phase}`).filter({ visible: true }),
  };
}
