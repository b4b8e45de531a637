import { expect } from '@playwright/test';

import type { Phone } from './phone';

export async function sendQuestion(phone: Phone, question: string): Promise<void> {
  await phone.findControl('Ask a question', 'textbox').fill(question);
  await phone.press('Send');
}

export async function askQuestion(phone: Phone, question: string): Promise<void> {
  await sendQuestion(phone, question);
  await expect(phone.findText(question).last()).toBeVisible();
  await expect(phone.findControl('Assistant is typing', 'progressbar')).toBeHidden();
}
