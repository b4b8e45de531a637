import { expect, type Page, test } from '@playwright/test';

import testLogins from '../../dev/test-logins.json';
import { generateEmail, UNDELIVERABLE_PREFIX } from '../support/mailbox';
import { expectNoAccessibilityViolations } from '../support/scene';
import {
  ACCOUNT_URL,
  createWebsiteAccount,
  requestWebsiteCode,
  signInToWebsite,
} from '../support/website';

const SCREEN_SIZES = {
  laptop: { width: 1366, height: 820 },
  'light-320': { width: 320, height: 640 },
};

function defineWebsiteScene(name: string, openScene: (page: Page) => Promise<unknown>): void {
  test(name, async ({ page }, testInfo) => {
    await openScene(page);
    await page.waitForLoadState();
    for (const [screenName, size] of Object.entries(SCREEN_SIZES)) {
      await page.setViewportSize(size);
      if (testInfo.project.name === 'accessibility') {
        await expectNoAccessibilityViolations(page);
      } else {
        const path = `output/screenshots/${screenName}/${name}.png`;
        await page.screenshot({ path, fullPage: true, scale: 'css' });
      }
    }
  });
}

async function signInAsMember(page: Page): Promise<void> {
  const { email, password } = testLogins.find(({ role }) => role === 'member')!;
  await signInToWebsite(page, email, password);
  await page.waitForURL(`${ACCOUNT_URL}/`);
}

defineWebsiteScene('website-sign-in', (page) => page.goto(`${ACCOUNT_URL}/sign-in`));

defineWebsiteScene('website-not-found', (page) => page.goto(`${ACCOUNT_URL}/missing`));

defineWebsiteScene('website-mail-failure', async (page) => {
  await requestWebsiteCode(page, generateEmail(UNDELIVERABLE_PREFIX));
  await expect(page.getByRole('alert')).toContainText('We couldn’t send the email.');
});

defineWebsiteScene('website-wrong-password', async (page) => {
  await signInToWebsite(page, generateEmail(), 'wrong password');
  await expect(page.getByText('don’t match')).toBeVisible();
});

defineWebsiteScene('website-wrong-code', async (page) => {
  await requestWebsiteCode(page, generateEmail());
  await page.getByLabel('6-digit code').fill('12345');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('That code is wrong')).toBeVisible();
});

defineWebsiteScene('website-welcome', (page) => createWebsiteAccount(page, generateEmail()));

defineWebsiteScene('website-overview-long-text', async (page) => {
  await createWebsiteAccount(page, generateEmail('maximiliana.featherstonehaugh.cholmondeley'));
  await page.getByLabel('Name').fill('W'.repeat(40));
  await page.getByRole('button', { name: 'Save name' }).click();
  await page.waitForURL(`${ACCOUNT_URL}/`);
});

defineWebsiteScene('website-overview-member', signInAsMember);

defineWebsiteScene('website-password', async (page) => {
  await signInAsMember(page);
  await page.goto(`${ACCOUNT_URL}/password`);
});

defineWebsiteScene('website-deletion-signed-out', (page) => page.goto(`${ACCOUNT_URL}/delete`));

defineWebsiteScene('website-deletion', async (page) => {
  await signInAsMember(page);
  await page.goto(`${ACCOUNT_URL}/delete`);
});
