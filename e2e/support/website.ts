import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { readSignInCode } from './mailbox';

export const ACCOUNT_URL = `${API_URL}/account`;

export async function requestWebsiteCode(page: Page, email: string): Promise<void> {
  await page.goto(`${ACCOUNT_URL}/create`);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

/** Ends on the page that asks for a name. */
export async function createWebsiteAccount(page: Page, email: string): Promise<void> {
  await requestWebsiteCode(page, email);
  await page.waitForURL(`${ACCOUNT_URL}/code`);
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
}

export async function signInToWebsite(page: Page, email: string, password: string): Promise<void> {
  await page.goto(`${ACCOUNT_URL}/sign-in/password`);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}
