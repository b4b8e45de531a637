import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { generateEmail, readSignInCode, UNDELIVERABLE_PREFIX } from '../support/mailbox';
import { type Phone, test } from '../support/phone';
import { createVisitor, fillField, submitLogin } from '../support/visitor-account';
import { createWebsiteAccount } from '../support/website';

const PASSWORD = 'red sails at evening';

async function submitMailedCode(phone: Phone, email: string): Promise<void> {
  await fillField(phone, 'Email', email);
  await phone.press('Email me a code');
  await expect(phone.findText('Check your email')).toBeVisible();
  await fillField(phone, '6-digit code', await readSignInCode(email));
}

test('a visitor signs up in the app with a mailed code', async ({ phone }) => {
  const email = generateEmail();
  await phone.openApp('/you');
  await phone.press('Sign in or create an account');

  await submitMailedCode(phone, email);
  await fillField(phone, 'Display name', 'Ana Lima');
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
  await submitLogin(phone, { email: email.toUpperCase(), password: PASSWORD });

  await expect(phone.findText('Ben Adeyemi')).toBeVisible();
});

test('a visitor who forgot their password sets a new one with a code', async ({
  phone,
  request,
}) => {
  const { email } = await createVisitor(request);
  await phone.openApp('/sign-in');
  await phone.press('Use a password instead');
  await phone.press('Forgot your password?');
  await submitMailedCode(phone, email);

  await fillField(phone, 'New password', PASSWORD);
  await phone.press('Save');
  await expect(phone.findText('Password saved')).toBeVisible();

  const data = { email, password: PASSWORD };
  await expect(await request.post(`${API_URL}/auth/password`, { data })).toBeOK();
});

test('a mail outage is explained and keeps the typed email', async ({ phone }) => {
  const email = generateEmail(UNDELIVERABLE_PREFIX);
  await phone.openApp('/sign-in');
  await fillField(phone, 'Email', email);

  await phone.press('Email me a code');

  await expect(phone.findText(/We couldn’t send the email/)).toBeVisible();
  await expect(phone.findControl('Email', 'textbox')).toHaveValue(email);
});
