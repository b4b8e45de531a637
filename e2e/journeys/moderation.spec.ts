import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { ADMIN_URL, test } from '../support/back-office';
import { generateEmail, readSignInCode } from '../support/mailbox';

const ARTWORK_ID = 'swell';

async function postCommentAsNewVisitor(request: APIRequestContext, body: string): Promise<void> {
  const email = generateEmail();
  await request.post(`${API_URL}/auth/code/request`, { data: { email } });
  const signIn = await request.post(`${API_URL}/auth/code/verify`, {
    data: { email, code: await readSignInCode(email) },
  });
  await request.post(`${API_URL}/artworks/${ARTWORK_ID}/comments`, {
    headers: { Authorization: `Bearer ${(await signIn.json()).token}` },
    data: { id: randomUUID(), body },
    failOnStatusCode: true,
  });
}

test('a hidden comment disappears for other visitors', async ({ phone, staffPage, request }) => {
  const hiddenBody = `Cheap prints ${randomUUID()}`;
  const keptBody = `Fine lines ${randomUUID()}`;
  await postCommentAsNewVisitor(request, hiddenBody);
  await postCommentAsNewVisitor(request, keptBody);
  await phone.openApp(`/artwork/${ARTWORK_ID}`);
  await expect(phone.findText(hiddenBody)).toBeVisible();

  await staffPage.goto(`${ADMIN_URL}/comments`);
  const row = staffPage.getByRole('article').filter({ hasText: hiddenBody });
  await row.getByRole('button', { name: 'Hide' }).click();
  await expect(row.getByRole('button', { name: 'Restore' })).toBeVisible();
  await phone.page.reload();

  await expect(phone.findText(keptBody)).toBeVisible();
  await expect(phone.findText(hiddenBody)).toBeHidden();
});
