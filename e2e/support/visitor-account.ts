import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect } from '@playwright/test';

import type { SignInResult } from '@/types/account';

import { API_URL } from './addresses';
import { generateEmail, readSignInCode } from './mailbox';
import type { Phone } from './phone';
import testLogins from '../../dev/test-logins.json';

export type Login = { email: string; password: string };
export type Visitor = Login & { displayName: string; token: string };

export async function fillField(phone: Phone, label: string, text: string): Promise<void> {
  await phone.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Sign In must be the visible screen. A success resets the login's rate limit. */
export async function submitLogin(phone: Phone, { email, password }: Login): Promise<void> {
  await phone.press('Use a password instead');
  await fillField(phone, 'Email', email);
  await fillField(phone, 'Password', password);
  await phone.press('Sign in');
  await expect(phone.page).not.toHaveURL(/sign-in/);
}

/** `login` is a visitor's own, or the role of a test login, which must be left unchanged. */
export async function openSignedIn(
  phone: Phone,
  login: Login | 'visitor' | 'member',
  path: string,
): Promise<void> {
  await phone.openApp('/sign-in');
  await submitLogin(
    phone,
    typeof login === 'string' ? testLogins.find(({ role }) => role === login)! : login,
  );
  await phone.page.goto(path);
}

/** Creates an account through the API, with a password and a unique display name. */
export async function createVisitor(request: APIRequestContext): Promise<Visitor> {
  const email = generateEmail();
  const password = randomUUID();
  const displayName = `Guest ${randomUUID().slice(0, 8)}`;
  await request.post(`${API_URL}/auth/code/request`, { data: { email } });
  const signIn = await request.post(`${API_URL}/auth/code/verify`, {
    data: { email, code: await readSignInCode(email) },
  });
  const { token }: SignInResult = await signIn.json();
  await request.patch(`${API_URL}/me`, buildRequestOptions(token, { displayName }));
  await request.put(`${API_URL}/me/password`, buildRequestOptions(token, { password }));
  return { email, password, displayName, token };
}

/** Posts a comment through the API, and returns its unique body. */
export async function createComment(
  request: APIRequestContext,
  { token }: Visitor,
  artworkId: string,
): Promise<string> {
  const id = randomUUID();
  const body = `Comment ${id}`;
  await request.post(
    `${API_URL}/artworks/${artworkId}/comments`,
    buildRequestOptions(token, { id, body }),
  );
  return body;
}

function buildRequestOptions(token: string, data: object) {
  return { headers: { Authorization: `Bearer ${token}` }, data, failOnStatusCode: true };
}
