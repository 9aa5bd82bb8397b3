import axe from 'axe-core';
import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE_PX = 48;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=slider]';

/** The axe rules that mean the same on a phone: accessible names and text contrast. */
const AXE_RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

async function listRuleViolations(page: Page): Promise<string[]> {
  if (await page.evaluate('!globalThis.axe')) await page.evaluate(axe.source);
  const options = { runOnly: AXE_RULE_IDS, resultTypes: ['violations'] };
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${JSON.stringify(options)}).then((results) => results.violations)`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message} in ${html}`),
  );
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSizePx) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSizePx,
          )
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth} × ${offsetHeight} px`,
          ),
      MIN_TARGET_SIZE_PX,
    );
}

/** Lists the visible controls that lack a name or are too small, and text with too little contrast. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  return [...(await listRuleViolations(page)), ...(await listSmallTargets(page))];
}
