import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { SAMPLE_CODES, scanCode, searchFor } from '../support/collection';
import { test } from '../support/phone';

test('a visitor unlocks an app-only work offline', async ({ phone }) => {
  await phone.openApp('/unlocked-works');
  await phone.press('Scan a code');
  await phone.cutConnection();

  await scanCode(phone, SAMPLE_CODES.harbourmastersCat);

  await expect(phone.findText('1 of 3 app-only works found')).toBeVisible();
  await expect(phone.findControl("The Harbourmaster's Cat", 'heading')).toBeVisible();
});

test('/sync does not reveal the code of an app-only work', async ({ request }) => {
  const body = await (await request.get(`${API_URL}/sync`)).text();

  expect(body).toContain(SAMPLE_CODES.redSails.replace('GX:', ''));
  expect(body).not.toContain(SAMPLE_CODES.harbourmastersCat.replace('GX:', ''));
});

test('a visitor finds a work by its accession number and listens to its stop', async ({
  phone,
}) => {
  await phone.openApp('/search');
  await searchFor(phone, '1987.14.2');
  await phone.press(/^Red Sails at Evening/);

  await phone.press(/^Listen/);

  await phone.expectPositionToAdvance();
});

test('a pinch enlarges the picture in the zoom viewer', async ({ phone, page }) => {
  await phone.openApp('/artwork/red-sails-at-evening');
  await phone.press(/^Look closer/);
  const picture = page.getByRole('dialog').getByRole('img', { name: /./ }).last();
  const getWidth = async () => (await picture.boundingBox())?.width ?? 0;
  await expect.poll(getWidth).toBeGreaterThan(0);
  const initialWidth = await getWidth();
  const session = await page.context().newCDPSession(page);

  for (let offset = 30; offset <= 150; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((x, id) => ({ id, x: 195 + x, y: 420 })),
    });
  }

  await expect.poll(getWidth).toBeGreaterThan(initialWidth * 2);
});
