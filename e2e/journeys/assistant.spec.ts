import { expect } from '@playwright/test';

import { askQuestion } from '../support/assistant';
import { ADMIN_URL, test } from '../support/back-office';

test('a visitor opens the tour that the assistant suggests', async ({ phone }) => {
  await phone.openApp('/assistant');

  await phone.press('Anything for children?');
  await phone.press(/^Harbour Detectives, Kids tour/);

  await expect(phone.page).toHaveURL(/\/tour\/harbour-detectives/);
});

test('staff answer a declined question, and the next visitor gets that answer', async ({
  phone,
  staffPage,
}) => {
  const roomName = `Annex${Date.now().toString(36)}`;
  const question = `Is ${roomName} heated?`;
  await phone.openApp('/assistant');
  await askQuestion(phone, question);
  await expect(phone.findText(/The information desk on Floor 1 can help/)).toBeVisible();

  await staffPage.goto(`${ADMIN_URL}/unanswered-questions?q=${roomName}`);
  await staffPage.getByRole('button', { name: 'Add to FAQ' }).click();
  await staffPage.getByLabel('Answer', { exact: true }).fill(`${roomName} is kept at 20 °C.`);
  await staffPage.getByRole('button', { name: 'Publish' }).click();
  await expect(staffPage.getByRole('button', { name: 'Unpublish' })).toBeVisible();
  await askQuestion(phone, question);

  await expect(phone.findText(`${roomName} is kept at 20 °C.`)).toBeVisible();
});
