import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { CommentPage } from '@/types/account';

import { API_URL } from '../support/addresses';
import { SAMPLE_CODES, scanCode, searchFor } from '../support/collection';
import { Phone, test } from '../support/phone';
import { fillField, openSignedIn, submitTestLogin } from '../support/visitor-account';

const ARTWORK_ID = 'seven-bells';

async function fetchCommentBodies(): Promise<string[]> {
  const page: CommentPage = await (
    await fetch(`${API_URL}/artworks/${ARTWORK_ID}/comments`)
  ).json();
  return page.comments.map(({ body }) => body);
}

test('a guest taps the heart, signs in, and comments while offline', async ({ phone }) => {
  // Exactly 500 code points, which the app and the server must both accept.
  const body = randomUUID() + '🏮'.repeat(464);
  await phone.openApp(`/artwork/${ARTWORK_ID}`);
  await phone.press('Add to Favourites');
  await submitTestLogin(phone, 'visitor');
  await expect(phone.findControl('Remove from Favourites')).toBeVisible();

  await phone.simulate({ isOffline: true });
  await fillField(phone, 'Your comment', `  ${body}\n`);
  await phone.press('Post comment');
  await expect(phone.findText('Pending').last()).toBeVisible();
  await phone.page.reload();
  await expect(phone.findText(body)).toBeVisible();
  await phone.simulate({ isOffline: false });
  await expect(phone.findText('Pending')).toHaveCount(0);
  expect((await fetchCommentBodies())[0]).toBe(body);

  await phone.press('Delete your comment');
  await phone.press('Delete');
  await expect.poll(fetchCommentBodies).not.toContain(body);

  await phone.page.goto('/favourites');
  const removal = phone.page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().endsWith('/favourites'),
  );
  await phone.press('Remove Seven Bells from Favourites');
  expect(await (await removal).text()).not.toContain(ARTWORK_ID);
});

test('a guest’s unlock and search reach their other phone after signing in', async ({
  phone,
  browser,
}) => {
  await phone.openApp('/scan');
  await scanCode(phone, SAMPLE_CODES.harbourmastersCat);
  await expect(phone.findControl('Add to Favourites')).toBeVisible();
  await phone.page.goto('/search');
  await searchFor(phone, 'zeppelin');
  const historySync = phone.page.waitForResponse(`${API_URL}/search-history`);
  await openSignedIn(phone, 'member', '/you');
  await historySync;

  const otherPhone = new Phone(await browser.newPage());
  await openSignedIn(otherPhone, 'member', '/you');

  await expect(otherPhone.findControl(/^Unlocked Works, 1 of/)).toBeVisible();
  await otherPhone.page.goto('/search');
  await expect(otherPhone.findText('zeppelin')).toBeVisible();
  await otherPhone.page.close();
});
