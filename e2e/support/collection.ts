import { expect } from '@playwright/test';

import type { Phone } from './phone';

/** QR payloads from dev/sample-museum. */
export const SAMPLE_CODES = { redSails: 'GX:MZH2E9UV', harbourmastersCat: 'GX:JNPUMZG8M5VB' };

/** The scanner must be the visible screen. */
export async function scanCode(phone: Phone, qrPayload: string): Promise<void> {
  await expect(phone.findControl('Torch', 'switch')).toBeVisible();
  await phone.simulate({ qrPayload });
}

export async function searchFor(phone: Phone, query: string): Promise<void> {
  const field = phone.findControl('Search the museum', 'searchbox');
  await field.fill(query);
  await field.press('Enter');
}
