import { expect } from '@playwright/test';

import type { Phone } from '../support/phone';
import { defineScene } from '../support/scene';
import { fetchTourStops } from '../support/tours';

async function downloadHarbourTour(phone: Phone) {
  await phone.openApp('/tours');
  await phone.press(/^Download Harbour Stories/);
  await expect(phone.findText(/Downloaded/)).toBeVisible();
}

defineScene('download-in-progress', async (phone) => {
  const lastStop = (await fetchTourStops('harbour-stories-tour')).at(-1)!;
  await phone.page.route(`**${lastStop.mediaUrl}`, () => {});
  await phone.openApp('/tour/harbour-stories-tour');
  await phone.press(/^Download Harbour Stories/);
  await expect(phone.findText(/MB of/)).toBeVisible();
});

defineScene('download-not-enough-space', async (phone) => {
  await phone.openApp('/tours');
  await phone.simulate({ freeMegabytes: 20 });
  await phone.press(/^Download Harbour Stories/);
});

defineScene('download-removal', async (phone) => {
  await downloadHarbourTour(phone);
  await phone.press('Remove download of Harbour Stories');
});

defineScene('downloads-empty', async (phone) => {
  await phone.openApp('/downloads');
  await expect(phone.findText('No downloads yet')).toBeVisible();
});

defineScene('downloads', async (phone) => {
  await downloadHarbourTour(phone);
  await phone.simulate({ isOffline: true });
  await phone.press(/^Download Colour and Form/);
  await phone.press('You', 'tab');
  await phone.press(/^Downloads/);
  await expect(phone.findText('Download failed').last()).toBeVisible();
});
