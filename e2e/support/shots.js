import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { audit, DEV_OVERLAY } from './accessibility.js';
import { PHONE } from './browser.js';

const FOLDER = join(import.meta.dirname, '../../screenshots');
const SMALL = { width: 320, height: 568 };
const GAP = 16;

const VIEWS = [
  { viewport: PHONE.viewport, colorScheme: 'dark', audited: true },
  { viewport: PHONE.viewport, colorScheme: 'light', audited: true },
  { viewport: SMALL, colorScheme: 'light' },
  { viewport: SMALL, colorScheme: 'dark' },
  { viewport: PHONE.viewport, colorScheme: 'dark', largeText: true },
];

/** A browser has no text size setting, so this grows each text as far as a phone would. */
function growText() {
  // A browser drops `maxFontSizeMultiplier`, so it is read from the React element that drew the text.
  function limitOf(text) {
    const fiber = text[Object.keys(text).find((key) => key.startsWith('__reactFiber'))];
    for (let above = fiber.return; above && !above.stateNode; above = above.return)
      if (above.memoizedProps?.maxFontSizeMultiplier)
        return above.memoizedProps.maxFontSizeMultiplier;
    return 2;
  }
  const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')];
  const rules = texts.map((text, index) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const growth = limitOf(text);
    text.dataset.grown = index;
    return `[data-grown="${index}"] { font-size: calc(${fontSize} * ${growth}) !important; line-height: calc(${lineHeight} * ${growth}) !important }`;
  });
  return rules.join('\n');
}

/** Saves the screen in every view, side by side, and checks it for access in both themes. */
export async function takeShot(page, name) {
  const panels = [];
  let left = 0;
  for (const { viewport, colorScheme, audited, largeText } of VIEWS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(300);
    const grown = largeText && (await page.addStyleTag({ content: await page.evaluate(growText) }));
    if (grown) await page.waitForTimeout(300);
    panels.push({
      input: await page.screenshot({ style: `${DEV_OVERLAY} { display: none }` }),
      left,
      top: 0,
    });
    if (grown) await grown.evaluate((style) => style.remove());
    if (audited) expect.soft(await audit(page), `${name}, ${colorScheme}`).toEqual([]);
    left += viewport.width + GAP;
  }
  await mkdir(FOLDER, { recursive: true });
  await sharp({
    create: { width: left - GAP, height: PHONE.viewport.height, channels: 3, background: '#555' },
  })
    .composite(panels)
    .toFile(join(FOLDER, `${name}.png`));
}
