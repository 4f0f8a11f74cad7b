import type { Page } from '@playwright/test';

/**
 * Imitates a phone's 200 % text setting, which react-native-web does not have: the app is told the
 * scale, and each text grows as far as its `maxFontSizeMultiplier` lets it. Call before opening.
 */
export async function enlargeText(page: Page) {
  await page.route('**/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/fontScale: ?1\b/g, 'fontScale:2');
    await route.fulfill({ response, body });
  });
  await page.addInitScript(() => {
    const grown = new WeakMap();
    setInterval(() => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], span')) {
        let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
        while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
        if (!fiber || grown.get(element) === element.style.fontSize) continue;
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        const inherits = element.tagName === 'SPAN' && !element.className;
        if (inherits || fontFamily.includes('ionicons')) continue;
        const scale = Math.min(2, fiber.memoizedProps.maxFontSizeMultiplier);
        if (!grown.has(element)) element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        grown.set(element, element.style.fontSize);
      }
    }, 100);
  });
}
