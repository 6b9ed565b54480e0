import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function listSmallTargets(page) {
  return page
    .locator('button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]')
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => element.outerHTML),
      MIN_TARGET_SIZE,
    );
}

/** Also saves a screenshot under .local/screenshots, for a person to look at. */
export async function expectAccessibleScreen(page, name) {
  await page.screenshot({ path: `.local/screenshots/${name}.png` });
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
  expect.soft(await listSmallTargets(page), name).toEqual([]);
}
