import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { PHONE } from './browser.js';

const FOLDER = join(import.meta.dirname, '../../screenshots');
const DEV_OVERLAY = '[data-testid=dev-overlay]';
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
  const texts = [...document.querySelectorAll('[data-most-growth], input, textarea')];
  const rules = texts.map((text, place) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const growth = text.dataset.mostGrowth ?? 2;
    text.dataset.grown = place;
    return `[data-grown="${place}"] { font-size: calc(${fontSize} * ${growth}) !important; line-height: calc(${lineHeight} * ${growth}) !important }`;
  });
  return rules.join('\n');
}

function smallTargets(overlay) {
  const controls = document.querySelectorAll(
    'button, input:not([type=file]), textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]',
  );
  return [...controls]
    .filter(
      (control) => control.checkVisibility() && !control.closest(`[aria-hidden=true], ${overlay}`),
    )
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
    .map((control) => `Under 44 points: ${control.ariaLabel ?? control.textContent}`);
}

async function audit(page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude(DEV_OVERLAY)
    .exclude('[aria-hidden=true]')
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  return [
    ...serious.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
      ),
    ),
    ...(await page.evaluate(smallTargets, DEV_OVERLAY)),
  ];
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
