import { expect, type Locator } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { type Phone, test } from '../support/phone';
import {
  createComment,
  createVisitor,
  fillField,
  openSignedIn,
  submitLogin,
} from '../support/visitor-account';

const ARTWORK_ID = 'swell';
const ARTWORK_PATH = `/artwork/${ARTWORK_ID}`;
const NEW_PASSWORD = 'lanterns on the quay';

function findComment(phone: Phone, body: string): Locator {
  return phone.page.getByRole('listitem').filter({ hasText: body });
}

async function signOut(phone: Phone): Promise<void> {
  await phone.press('Sign out');
  await phone.press('Yes, sign out');
  await expect(phone.findControl('Sign in')).toBeVisible();
}

test('other visitors see a changed name on earlier comments', async ({ phone, request }) => {
  const visitor = await createVisitor(request);
  const body = await createComment(request, visitor, ARTWORK_ID);
  await openSignedIn(phone, visitor, '/profile');

  await phone.press('Change name');
  await fillField(phone, 'Display name', 'Zoë Marsh');
  await phone.press('Save');
  await expect(phone.findText('Zoë Marsh')).toBeVisible();

  await signOut(phone);
  await phone.page.goto(ARTWORK_PATH);
  await expect(findComment(phone, body)).toContainText('Zoë Marsh');
});

test('a changed password signs in', async ({ phone, request }) => {
  const visitor = await createVisitor(request);
  await openSignedIn(phone, visitor, '/profile');

  await phone.press('Change password');
  await fillField(phone, 'Current password', visitor.password);
  await fillField(phone, 'New password', NEW_PASSWORD);
  await phone.press('Save');
  await expect(phone.findText('Password saved')).toBeVisible();

  await signOut(phone);
  await phone.press('Sign in');
  await submitLogin(phone, { ...visitor, password: NEW_PASSWORD });
  await expect(phone.findText(visitor.email)).toBeVisible();
});

test('signing out revokes the phone’s token', async ({ phone, request }) => {
  await openSignedIn(phone, await createVisitor(request), '/profile');
  const revocation = phone.page.waitForResponse(`${API_URL}/auth/sign-out`);

  await signOut(phone);

  const { authorization = '' } = (await revocation).request().headers();
  expect(authorization).toMatch(/^Bearer /);
  expect((await request.get(`${API_URL}/me`, { headers: { authorization } })).status()).toBe(401);
});

test('a deleted account’s comment stays without its name', async ({ phone, request }) => {
  const visitor = await createVisitor(request);
  const body = await createComment(request, visitor, ARTWORK_ID);
  await openSignedIn(phone, visitor, '/profile');

  await phone.press('Delete account');
  await phone.press('Delete for good');
  await expect(phone.findText('Account deleted')).toBeVisible();

  await phone.page.goto(ARTWORK_PATH);
  await expect(findComment(phone, body)).toContainText('Former visitor');
});

test('a deleted account takes its comments with it on request', async ({ phone, request }) => {
  const visitor = await createVisitor(request);
  const body = await createComment(request, visitor, ARTWORK_ID);
  await openSignedIn(phone, visitor, '/profile');

  await phone.press('Delete account');
  await phone.press('Delete my comments too', 'checkbox');
  await phone.press('Delete for good');
  await expect(phone.findText('Account deleted')).toBeVisible();

  const comments = await request.get(`${API_URL}/artworks/${ARTWORK_ID}/comments`);
  expect(await comments.text()).not.toContain(body);
});
