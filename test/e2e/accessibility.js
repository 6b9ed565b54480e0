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

/** Exempts what scrolls sideways, and one-line labels, which a phone shrinks to fit. */
function listClippedTexts(page) {
  return page.evaluate(() => {
    function isClipped(node) {
      const range = document.createRange();
      range.selectNodeContents(node);
      const text = range.getBoundingClientRect();
      for (let element = node.parentElement; element; element = element.parentElement) {
        const { overflowX, textOverflow } = getComputedStyle(element);
        if (['auto', 'scroll'].includes(overflowX) || textOverflow === 'ellipsis') return false;
        const { left, right } = element.getBoundingClientRect();
        if (overflowX === 'hidden' && (text.left < left - 1 || text.right > right + 1)) return true;
      }
      return false;
    }
    return [...document.querySelectorAll('[dir=auto]:not(input, textarea, [aria-hidden=true] *)')]
      .filter((element) => element.checkVisibility() && element.getBoundingClientRect().right > 0)
      .filter((element) => element.firstChild && isClipped(element.firstChild))
      .map((element) => element.textContent);
  });
}

/** Multiplies the app's font sizes by `scale` from the next page load, as a phone's text setting does. */
export function scaleText(page, scale) {
  return page.addInitScript((factor) => {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function insertScaledRule(rule, index) {
      const scaledRule = rule.replace(/font-size:(\d+)px/, (_, size) => `font-size:${size * factor}px`);
      return insertRule.call(this, scaledRule, index);
    };
  }, scale);
}

/** Also saves a screenshot under .local/screenshots, for a person to look at. */
export async function expectAccessibleScreen(page, name) {
  await page.screenshot({ path: `.local/screenshots/${name}.png` });
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
  expect.soft(await listSmallTargets(page), name).toEqual([]);
  expect.soft(await listClippedTexts(page), name).toEqual([]);
}
