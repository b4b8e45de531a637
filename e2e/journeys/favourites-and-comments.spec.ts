import { randomUUID } from 'node:crypto';

import { expect, type Response } from '@playwright/test';

import type { CommentPage } from '@/types/account';

import { API_URL } from '../support/addresses';
import { SAMPLE_CODES, scanCode, searchFor } from '../support/collection';
import { Phone, test } from '../support/phone';
import {
  createComment,
  createVisitor,
  fillField,
  openSignedIn,
  submitLogin,
} from '../support/visitor-account';

const ARTWORK_ID = 'seven-bells';
const ARTWORK_PATH = `/artwork/${ARTWORK_ID}`;

async function fetchCommentBodies(): Promise<string[]> {
  const page: CommentPage = await (
    await fetch(`${API_URL}/artworks/${ARTWORK_ID}/comments`)
  ).json();
  return page.comments.map(({ body }) => body);
}

function waitForChange(phone: Phone, path: string): Promise<Response> {
  return phone.page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url() === `${API_URL}${path}`,
  );
}

test('a guest taps the heart, signs in, and later removes the favourite', async ({
  phone,
  request,
}) => {
  await phone.openApp(ARTWORK_PATH);
  const addition = waitForChange(phone, '/favourites');
  await phone.press('Add to Favourites');
  await submitLogin(phone, await createVisitor(request));
  expect(await (await addition).text()).toContain(ARTWORK_ID);
  await expect(phone.findText('Pending')).toHaveCount(0);

  await phone.page.goto('/favourites');
  const removal = waitForChange(phone, '/favourites');
  await phone.press('Remove Seven Bells from Favourites');

  expect(await (await removal).text()).not.toContain(ARTWORK_ID);
});

test('a comment written offline survives a restart and is sent on reconnection', async ({
  phone,
  request,
}) => {
  // Exactly 500 code points, which the app and the server must both accept.
  const body = randomUUID() + '🏮'.repeat(464);
  await openSignedIn(phone, await createVisitor(request), ARTWORK_PATH);
  await phone.simulate({ isOffline: true });
  await fillField(phone, 'Your comment', `  ${body}\n`);
  await phone.press('Post comment');
  await expect(phone.findText('Pending')).toBeVisible();

  await phone.page.reload();
  await expect(phone.findText(body)).toBeVisible();
  await phone.simulate({ isOffline: false });

  await expect(phone.findText('Pending')).toHaveCount(0);
  expect(await fetchCommentBodies()).toContain(body);
});

test('a visitor deletes their own comment', async ({ phone, request }) => {
  const visitor = await createVisitor(request);
  const body = await createComment(request, visitor, ARTWORK_ID);
  await openSignedIn(phone, visitor, ARTWORK_PATH);

  await phone.press('Delete your comment');
  await phone.press('Delete');

  await expect.poll(fetchCommentBodies).not.toContain(body);
});

test('a guest’s unlock and search reach their other phone after signing in', async ({
  phone,
  browser,
  request,
}) => {
  const visitor = await createVisitor(request);
  await phone.openApp('/scan');
  await scanCode(phone, SAMPLE_CODES.harbourmastersCat);
  await expect(phone.findControl('Add to Favourites')).toBeVisible();
  await phone.page.goto('/search');
  await searchFor(phone, 'zeppelin');
  const historySync = waitForChange(phone, '/search-history');
  await openSignedIn(phone, visitor, '/you');
  await historySync;

  const otherPhone = new Phone(await browser.newPage());
  await openSignedIn(otherPhone, visitor, '/you');

  await expect(otherPhone.findControl(/^Unlocked Works, 1 of/)).toBeVisible();
  await otherPhone.page.goto('/search');
  await expect(otherPhone.findText('zeppelin')).toBeVisible();
  await otherPhone.page.close();
});
