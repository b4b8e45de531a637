import { expect } from '@playwright/test';

import type { Phone } from './phone';
import testLogins from '../../dev/test-logins.json';

export type VisitorRole = 'visitor' | 'member';

export async function fillField(phone: Phone, label: string, text: string): Promise<void> {
  await phone.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Sign In must be the visible screen. A success resets the login's rate limit. */
export async function submitTestLogin(phone: Phone, role: VisitorRole): Promise<void> {
  const { email, password } = testLogins.find((login) => login.role === role)!;
  await phone.press('Use a password instead');
  await fillField(phone, 'Email', email);
  await fillField(phone, 'Password', password);
  await phone.press('Sign in');
  await expect(phone.page).not.toHaveURL(/sign-in/);
}

export async function openSignedIn(phone: Phone, role: VisitorRole, path: string): Promise<void> {
  await phone.openApp('/you');
  await phone.press('Sign in or create an account');
  await submitTestLogin(phone, role);
  await phone.page.goto(path);
}
