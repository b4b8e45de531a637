import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { DEFAULT_PREFERENCES } from '@/lib/preferences/preferences';

import { doubleTextSize, listClippedTexts } from './large-text';
import { type Phone, test } from './phone';

const COLOR_SCHEMES = ['dark', 'light'] as const;
const PHONE_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
] as const;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const ANIMATION_ALLOWANCE_MS = 600;

/**
 * Declares one state of one screen. The "accessibility" project scans it with axe and checks it
 * with 200% text. The "screenshots" project saves it to output/screenshots in every variant.
 */
export function defineScene(name: string, openScene: (phone: Phone) => Promise<void>): void {
  test(name, async ({ phone, page }, testInfo) => {
    await imitatePhone(page);
    await openScene(phone);
    if (testInfo.project.name === 'accessibility') await checkAccessibility(page);
    else await saveScreenshots(page, name);
  });
}

async function checkAccessibility(page: Page): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_ALLOWANCE_MS);
    await expectNoAccessibilityViolations(page);
  }
  await doubleTextSize(page);
  await expect.poll(() => listClippedTexts(page)).toEqual([]);
}

async function saveScreenshots(page: Page, name: string): Promise<void> {
  async function saveVariant(variant: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_ALLOWANCE_MS);
    await page.screenshot({ path: `output/screenshots/${variant}/${name}.png` });
  }

  for (const size of PHONE_SIZES) {
    await page.setViewportSize(size);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await saveVariant(`${colorScheme}-${size.width}`);
    }
  }
  await page.setViewportSize(PHONE_SIZES[0]);
  await doubleTextSize(page);
  await saveVariant('large-text');
}

export async function expectNoAccessibilityViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(findings).toEqual([]);
}

async function imitatePhone(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.addInitScript(
    (state) => localStorage.setItem('preferences', JSON.stringify({ state, version: 1 })),
    { ...DEFAULT_PREFERENCES, appearance: 'system' },
  );
}
