/** Imitates a phone's 200% text setting, which a browser does not apply to pixel sizes. */
import type { Page } from '@playwright/test';

// React Native for Web gives every text this attribute.
const TEXT_SELECTOR = '[dir="auto"]:not([style*="Ionicons"])';
// The preview drops `maxFontSizeMultiplier`, so these repeat the limits of the fixed-size controls.
const SCALE_LIMITS = {
  '[role="tab"]': 1.2,
  '[aria-label^="Open player"]': 1.3,
  '[aria-label$="10 seconds"]': 1,
  '.maplibregl-marker': 1,
};

export async function doubleTextSize(page: Page): Promise<void> {
  await page.locator(TEXT_SELECTOR).evaluateAll((elements, scaleLimits) => {
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const limit = Object.entries(scaleLimits).find(([selector]) => element.closest(selector));
      return { element, fontSize, lineHeight, scale: limit?.[1] ?? 2 };
    });
    for (const { element, fontSize, lineHeight, scale } of sizes) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, SCALE_LIMITS);
}

/** Lists each text that a parent cuts off, and that scrolling cannot reveal. */
export function listClippedTexts(page: Page): Promise<string[]> {
  return page.locator(TEXT_SELECTOR).evaluateAll((elements) => {
    const TOLERANCE_PX = 2;
    const AXES = [
      { overflow: 'overflowX', start: 'left', end: 'right' },
      { overflow: 'overflowY', start: 'top', end: 'bottom' },
    ] as const;

    function isClipped(element: Element, axis: (typeof AXES)[number]): boolean {
      const box = element.getBoundingClientRect();
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const overflow = getComputedStyle(parent)[axis.overflow];
        if (overflow === 'auto' || overflow === 'scroll') return false;
        const parentBox = parent.getBoundingClientRect();
        const excessPx = Math.max(
          parentBox[axis.start] - box[axis.start],
          box[axis.end] - parentBox[axis.end],
        );
        if (overflow === 'hidden' && excessPx > TOLERANCE_PX) return true;
      }
      return false;
    }

    return elements
      .filter((element) => element.checkVisibility() && !element.closest('.maplibregl-marker'))
      .filter((element) => AXES.some((axis) => isClipped(element, axis)))
      .map((element) => element.textContent ?? '');
  });
}
