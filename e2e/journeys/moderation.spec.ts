import { expect } from '@playwright/test';

import { ADMIN_URL, test } from '../support/back-office';
import { createComment, createVisitor, openSignedIn } from '../support/visitor-account';

const ARTWORK_ID = 'swell';
const ARTWORK_PATH = `/artwork/${ARTWORK_ID}`;

test('a hidden comment disappears for other visitors', async ({ phone, staffPage, request }) => {
  const hiddenBody = await createComment(request, await createVisitor(request), ARTWORK_ID);
  const keptBody = await createComment(request, await createVisitor(request), ARTWORK_ID);
  await phone.openApp(ARTWORK_PATH);
  await expect(phone.findText(hiddenBody)).toBeVisible();

  await staffPage.goto(`${ADMIN_URL}/comments`);
  const row = staffPage.getByRole('article').filter({ hasText: hiddenBody });
  await row.getByRole('button', { name: 'Hide' }).click();
  await expect(row.getByRole('button', { name: 'Restore' })).toBeVisible();
  await phone.page.reload();

  await expect(phone.findText(keptBody)).toBeVisible();
  await expect(phone.findText(hiddenBody)).toBeHidden();
});

test('a report reaches staff with its reason', async ({ phone, staffPage, request }) => {
  const author = await createVisitor(request);
  const body = await createComment(request, author, ARTWORK_ID);
  await openSignedIn(phone, await createVisitor(request), ARTWORK_PATH);

  await phone.press(`Report or block ${author.displayName}`);
  await phone.press('Report as spam');
  await expect(phone.findText('Thanks for telling us')).toBeVisible();

  await staffPage.goto(`${ADMIN_URL}/comments`);
  await expect(staffPage.getByRole('article').filter({ hasText: body })).toContainText(/spam/i);
});

test('a blocked visitor’s comment is hidden until they are unblocked', async ({
  phone,
  request,
}) => {
  const author = await createVisitor(request);
  const body = await createComment(request, author, ARTWORK_ID);
  await openSignedIn(phone, await createVisitor(request), ARTWORK_PATH);

  await phone.press(`Report or block ${author.displayName}`);
  await phone.press(`Block ${author.displayName}`);
  await expect(phone.findText(body)).toHaveCount(0);

  await phone.page.goto('/blocked-visitors');
  await phone.press(`Unblock ${author.displayName}`);
  await expect(phone.findText('You haven’t blocked anyone')).toBeVisible();
  await phone.page.goto(ARTWORK_PATH);
  await expect(phone.findText(body)).toBeVisible();
});
