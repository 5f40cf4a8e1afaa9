import { AxeBuilder } from '@axe-core/playwright';

export const DEV_OVERLAY = '[data-testid=dev-overlay]';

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

/** What axe rates serious or worse, and every control under 44 points. */
export async function audit(page) {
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
