import { expect } from '@playwright/test';

import { generateEmail, readSignInCode, UNDELIVERABLE_PREFIX } from '../support/mailbox';
import { test } from '../support/phone';
import { createWebsiteAccount } from '../support/website';

const PASSWORD = 'red sails at evening';

test('a visitor signs up in the app with a mailed code', async ({ phone }) => {
  const email = generateEmail();
  await phone.openApp('/you');
  await phone.press('Sign in or create an account');
  await phone.findControl('Email', 'textbox').fill(email);
  await phone.press('Email me a code');
  await expect(phone.findText('Check your email')).toBeVisible();

  await phone.findControl('6-digit code', 'textbox').fill(await readSignInCode(email));
  await phone.findControl('Display name', 'textbox').fill('Ana Lima');
  await phone.press('Continue');

  await expect(phone.findText('Ana Lima')).toBeVisible();
  await expect(phone.findText(email)).toBeVisible();
});

test('an account created on the website signs in to the app', async ({ phone, page }) => {
  const email = generateEmail();
  await createWebsiteAccount(page, email);
  await page.getByLabel('Name').fill('Ben Adeyemi');
  await page.getByRole('button', { name: 'Save name' }).click();
  await page.getByRole('link', { name: 'Password' }).click();
  await page.getByLabel('New password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('status').first()).toContainText('Your password is saved');

  await phone.openApp('/you');
  await phone.press('Sign in or create an account');
  await phone.press('Use a password instead');
  await phone.findControl('Email', 'textbox').fill(email.toUpperCase());
  await phone.findControl('Password', 'textbox').fill(PASSWORD);
  await phone.press('Sign in');

  await expect(phone.findText('Ben Adeyemi')).toBeVisible();
});

test('a mail outage is explained and keeps the typed email', async ({ phone }) => {
  const email = generateEmail(UNDELIVERABLE_PREFIX);
  await phone.openApp('/sign-in');
  await phone.findControl('Email', 'textbox').fill(email);

  await phone.press('Email me a code');

  await expect(phone.findText(/We couldn’t send the email/)).toBeVisible();
  await expect(phone.findControl('Email', 'textbox')).toHaveValue(email);
});
