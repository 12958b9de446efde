import { en } from '@/lib/i18n/locales/en';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const RAW_TEXT_PATTERNS = {
  'translation key': new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-zA-Z_][\\w.]+`),
  placeholder: /\{\{.*?\}\}|\b(undefined|null|NaN)\b|\[object /,
  id: /\b[\da-f]{8}-[\da-f]{4}-[\da-f-]{22}\b/,
  'ISO date': /\b20\d\d-[01]\d\b/,
  'enum value': /\b[a-z]+(_[a-z]+)+\b/,
};

/** Reads the accessibility tree, which also holds labels and input values. */
export async function findRawText(page: Page): Promise<string[]> {
  const text = await page.locator('body').ariaSnapshot();
  return Object.entries(RAW_TEXT_PATTERNS).flatMap(([kind, pattern]) => {
    const match = pattern.exec(text);
    return match ? `raw ${kind}: ${match[0]}` : [];
  });
}

export async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `axe ${id} (${nodes.length}): ${nodes[0]?.html.replace(/ class="[^"]*"/g, '')}`);
}

/** Finds text that crosses a side of the viewport or of its parent. Horizontal scroll views are exempt. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page
    .locator('[dir="auto"]')
    .filter({ visible: true })
    .evaluateAll((textElements) =>
      textElements.flatMap((element) => {
        for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
          const { overflowX, flexDirection, touchAction } = getComputedStyle(ancestor);
          const isDisabledScrollView = flexDirection === 'row' && touchAction === 'none';
          if (overflowX === 'auto' || isDisabledScrollView) return [];
        }
        const { left, right } = element.getBoundingClientRect();
        const maxRight = Math.min(
          innerWidth,
          element.parentElement?.getBoundingClientRect().right ?? Infinity,
        );
        return left < -1 || right > maxRight + 1 ? `horizontal overflow: ${element.textContent}` : [];
      }),
    );
}
