import { expect } from '@playwright/test';

import { waitForStoredFloors } from '../support/floor-images';
import { type Phone, test } from '../support/phone';

// A plan with walls and rooms compresses far less than pins on a plain ground.
const MIN_PLAN_SCREENSHOT_BYTES = 60_000;

async function getPinBox(phone: Phone, pinId: string) {
  const box = await phone.page.getByTestId(pinId).boundingBox();
  if (!box) throw new Error(`The marker of ${pinId} is not visible.`);
  return box;
}

async function getLiftDistance(phone: Phone): Promise<number> {
  const [first, second] = [
    await getPinBox(phone, 'pin-lift-1a'),
    await getPinBox(phone, 'pin-lift-1b'),
  ];
  return first.x - second.x;
}

test('floor 4 and its pins render after a restart without a connection', async ({ phone }) => {
  await phone.openApp();
  await waitForStoredFloors(phone);
  await phone.cutConnection();

  await phone.openApp('/map');
  await phone.press('Floor 4', 'radio');

  await expect(phone.page.getByTestId('pin-colour-and-form')).toBeInViewport();
  const plan = phone.findControl(/^Plan of Floor 4/, 'img');
  await expect
    .poll(async () => (await plan.screenshot()).length)
    .toBeGreaterThan(MIN_PLAN_SCREENSHOT_BYTES);
});

test('an outlet opens on its pin, centred above the sheet', async ({ phone }) => {
  await phone.openApp('/dine-and-shop');

  await phone.press(/The Clock Room/);

  const sheet = phone.findControl('The Clock Room', 'region');
  await expect(async () => {
    const pinBox = await getPinBox(phone, 'pin-restaurant');
    const sheetBox = await sheet.boundingBox();
    expect(pinBox.x + pinBox.width / 2).toBeCloseTo(390 / 2, -1);
    expect(pinBox.y + pinBox.height).toBeLessThan(sheetBox?.y ?? 0);
  }).toPass({ timeout: 15_000 });
});

test('a visitor finds the toilets on another floor from a pin', async ({ phone }) => {
  await phone.openApp('/map');
  await phone.page.getByTestId('pin-toilets-1b').click();
  await phone.press('Open');

  await phone.press(/^Floor 2, Wing B, 1 floor up/);

  await expect(phone.page.getByTestId('pin-toilets-2b')).toBeInViewport();
});

test('"Zoom in" doubles the distance between pins', async ({ phone }) => {
  await phone.openApp('/map');
  const initialDistance = await getLiftDistance(phone);

  await phone.press('Zoom in');

  await expect.poll(() => getLiftDistance(phone)).toBeCloseTo(initialDistance * 2, -1);
});

test('"Locate" shows the stop and keeps playing', async ({ phone }) => {
  await phone.openApp('/exhibition/harbour-stories');
  await phone.press('Start tour');

  await phone.press('Locate');

  await expect(phone.page.getByTestId('pin-101')).toBeInViewport();
  await phone.expectPositionToAdvance();
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('an event shows the museum’s time', async ({ phone }) => {
      await phone.openApp('/event/painting-the-dark');

      await expect(phone.findControl('When, Tomorrow, 14:00 – 15:00', 'group')).toBeVisible();
    });

    test('the date picker starts on the museum’s date', async ({ phone }) => {
      const museumDate = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/London' });
      await phone.openApp('/whats-on');

      await phone.press('Pick dates');

      await expect(phone.page.getByLabel('From', { exact: true })).toHaveValue(museumDate);
    });
  });
}
