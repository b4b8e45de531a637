import { expect } from '@playwright/test';

import { test } from '../support/phone';
import { collectEveryStamp, fetchTourStops } from '../support/tours';

test('a visitor picks a tour, seeks, moves on, and keeps listening on Home', async ({ phone }) => {
  await phone.openApp();
  await phone.press('Tours', 'tab');
  await phone.press(/^Adults, Harbour Stories/);
  await phone.press('Start tour');
  await phone.expectPositionToAdvance();

  await phone.press('Position', 'slider');
  await expect.poll(() => phone.getMediaPositionSec()).toBeGreaterThan(25);

  await phone.press('Next stop');
  await expect(phone.findText(/^Stop 2 of 10$/)).toBeVisible();
  await phone.press('Minimise player');
  await phone.press('Back');
  await phone.press('Home', 'tab');
  await expect(phone.findControl(/^Open player/)).toBeVisible();
  await phone.expectPositionToAdvance();
});

test('a downloaded tour plays every stop after a restart without a connection', async ({
  phone,
}) => {
  const stops = await fetchTourStops('harbour-stories-tour');
  await phone.openApp('/tour/harbour-stories-tour');
  await phone.press(/^Download Harbour Stories/);
  await expect(phone.findText('Downloaded')).toBeVisible({ timeout: 60_000 });

  await phone.cutConnection();
  await phone.page.reload();
  await phone.press('Start tour');

  for (const stop of stops) {
    await expect(phone.findControl(stop.title, 'heading')).toBeVisible();
    await phone.expectPositionToAdvance(stop.mediaType);
    await phone.press(stop === stops.at(-1) ? 'Finish tour' : 'Next stop');
  }
  await expect(phone.findText('End of the tour')).toBeVisible();
});

test('a child answers every question and collects every stamp', async ({ phone }) => {
  await collectEveryStamp(phone, 'harbour-detectives');

  await expect(phone.findText('You collected 6 of 6 stamps on Harbour Detectives.')).toBeVisible();
});

test('the stop’s full picture waits until its sound has loaded', async ({ phone, page }) => {
  const stop = (await fetchTourStops('harbour-stories-tour'))[4]!;
  const soundRequest = page.waitForRequest(`**${stop.mediaUrl}`);
  const soundAllowed = Promise.withResolvers<void>();
  await page.route(`**${stop.mediaUrl}`, (route) =>
    soundAllowed.promise.then(() => route.continue()),
  );
  const fullPicture = page.locator(`img[src$="${stop.imageUrl}"]`);
  await phone.openApp('/tour/harbour-stories-tour');
  await phone.press(new RegExp(`^${stop.title}`));
  await soundRequest;
  await expect(phone.findText('Loading…')).toBeVisible();
  await expect(fullPicture).toHaveCount(0);

  soundAllowed.resolve();

  await expect(fullPicture).toBeVisible();
});

test('the preview panel raises the phone to the ear', async ({ phone, page }) => {
  await phone.openApp('/panel.html');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: /^Adults, Harbour Stories/ }).click();
  await app.getByRole('button', { name: 'Start tour' }).click();

  await page.getByLabel('Raised to the ear').check();

  await expect(page.getByText('Sound: earpiece')).toBeVisible();
});
