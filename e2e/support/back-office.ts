import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { test as phoneTest } from './phone';
import { expectNoAccessibilityViolations } from './scene';
import testLogins from '../../dev/test-logins.json';

export const ADMIN_URL = `${API_URL}/admin`;

const SCREEN_SIZES = {
  laptop: { width: 1366, height: 820 },
  tablet: { width: 820, height: 1180 },
};

/** The sign-in page must be open. */
export async function submitStaffLogin(page: Page): Promise<void> {
  const { email, password } = testLogins.find(({ role }) => role === 'staff')!;
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function signInAsStaff(page: Page): Promise<void> {
  await page.goto(`${ADMIN_URL}/sign-in`);
  await submitStaffLogin(page);
  await page.waitForURL(`${ADMIN_URL}/`);
}

export async function endStaffSession(page: Page): Promise<void> {
  await page.context().clearCookies({ name: 'sotto_staff' });
}

/** Adds `staffPage`: a laptop-sized tab, signed in to the back office, beside `phone`. */
export const test = phoneTest.extend<{ staffPage: Page }>({
  async staffPage({ context }, runTest) {
    const page = await context.newPage();
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) problems.push(message.text());
    });
    await page.setViewportSize(SCREEN_SIZES.laptop);
    await signInAsStaff(page);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Like defineScene, for one state of a back-office page, at laptop and tablet sizes. */
export function defineBackOfficeScene(
  name: string,
  openScene: (staffPage: Page) => Promise<unknown>,
): void {
  test(name, async ({ staffPage }, testInfo) => {
    await openScene(staffPage);
    await staffPage.waitForLoadState();
    for (const [screenName, size] of Object.entries(SCREEN_SIZES)) {
      await staffPage.setViewportSize(size);
      if (testInfo.project.name === 'accessibility') {
        await expectNoAccessibilityViolations(staffPage);
        continue;
      }
      // A full-page screenshot would cut off the fixed sidebar and omit lazy images.
      const height = await staffPage.evaluate(() => document.documentElement.scrollHeight);
      await staffPage.setViewportSize({ width: size.width, height });
      await staffPage.evaluate(() =>
        Promise.allSettled(Array.from(document.images, (image) => image.decode())),
      );
      await staffPage.screenshot({
        path: `output/screenshots/${screenName}/${name}.png`,
        scale: 'css',
      });
    }
  });
}
