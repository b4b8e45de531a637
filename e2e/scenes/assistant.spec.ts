import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { askQuestion, sendQuestion } from '../support/assistant';
import { ADMIN_URL, defineBackOfficeScene } from '../support/back-office';
import { defineScene } from '../support/scene';

const ASSISTANT_URL = `${API_URL}/assistant`;

defineScene('assistant-welcome', async (phone) => {
  await phone.openApp('/assistant');
  await expect(phone.findText('How can I help?')).toBeVisible();
});

defineScene('assistant-conversation', async (phone) => {
  await phone.openApp('/assistant');
  await askQuestion(phone, 'Where are the dinosaurs?');
  await askQuestion(phone, 'Anything for a six-year-old?');
});

defineScene('assistant-long-reply', async (phone) => {
  await phone.openApp('/assistant');
  await askQuestion(phone, 'What’s on tomorrow?');
});

defineScene('assistant-typing', async (phone) => {
  await phone.openApp('/assistant');
  await askQuestion(phone, 'When do you close?');
  await phone.page.route(ASSISTANT_URL, () => {});
  await sendQuestion(phone, 'Who painted Red Sails at Evening?');
});

defineScene('assistant-error', async (phone) => {
  await phone.openApp('/assistant');
  await askQuestion(phone, 'Who painted Red Sails at Evening?');
  await phone.page.route(ASSISTANT_URL, (route) => route.abort());
  await askQuestion(phone, 'Can I take photos?');
});

defineScene('assistant-offline', async (phone) => {
  await phone.openApp('/assistant');
  await askQuestion(phone, 'Where can I eat?');
  await phone.cutConnection();
  await askQuestion(phone, 'Is there a cloakroom?');
  await expect(phone.findText('Assistant needs a connection')).toBeVisible();
});

defineScene('assistant-long-text', async (phone) => {
  await phone.openApp('/assistant');
  await askQuestion(phone, 'Llanfairpwllgwyngyll'.repeat(8));
  await phone.findControl('Ask a question', 'textbox').fill('Where is it? '.repeat(45));
});

defineBackOfficeScene('admin-faq', (staffPage) => staffPage.goto(`${ADMIN_URL}/faq`));

defineBackOfficeScene('admin-faq-entry', (staffPage) => staffPage.goto(`${ADMIN_URL}/faq/bags`));

defineBackOfficeScene('admin-unanswered-questions', async (staffPage) => {
  for (const message of ['Is there a prayer room?', 'Can we get married here?']) {
    await staffPage.request.post(ASSISTANT_URL, { data: { message } });
  }
  await staffPage.goto(`${ADMIN_URL}/unanswered-questions`);
});
