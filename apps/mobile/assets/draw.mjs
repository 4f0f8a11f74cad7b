// Draws the app's icons: `node assets/draw.mjs`. Set CHROMIUM to use an installed browser.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const INK = '#1A1A1C';

/** A dial of solar, export and import around a bolt, on a 100 × 100 grid centred on 0. */
function mark({ scale, plain }) {
  const point = (degrees) => {
    const angle = (degrees * Math.PI) / 180;
    return `${30 * Math.sin(angle)} ${-30 * Math.cos(angle)}`;
  };
  const arc = (from, to, color) =>
    `<path d="M${point(from)}A30 30 0 0 1 ${point(to)}" stroke="${plain ? '#fff' : color}" stroke-width="8"/>`;
  return `<g transform="scale(${scale}) translate(0 2)" fill="none" stroke-linecap="round" stroke-linejoin="round">
    ${arc(-138, -66, '#4DA3FF')}${arc(-44, 44, '#FFB703')}${arc(66, 138, '#34C759')}
    <path d="M3-14-9 3H-1L-3 16 9-1H1Z" fill="#fff" stroke="#fff" stroke-width="2.5"/></g>`;
}

const ground = (radius) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${INK}"/>`;

const pictures = {
  'icon.png': [1024, ground(0) + mark({ scale: 1 })],
  'badge.png': [480, ground(26) + mark({ scale: 1 })],
  'icon-foreground.png': [1024, mark({ scale: 0.7 })],
  'icon-monochrome.png': [1024, mark({ scale: 0.7, plain: true })],
  'notification.png': [96, mark({ scale: 1.35, plain: true })],
};

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM });
for (const [name, [size, shapes]] of Object.entries(pictures)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg viewBox="-50 -50 100 100" style="position:fixed;inset:0">${shapes}</svg>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(name, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
