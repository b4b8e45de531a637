import type { Locator } from '@playwright/test';

/** Scrolls `locator` to the top, and again when a scene's window or text size changes. */
export async function keepScrolledToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => {
    const observer = new ResizeObserver(() => element.scrollIntoView());
    observer.observe(element);
    observer.observe(document.body);
  });
}
