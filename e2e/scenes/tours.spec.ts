import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import type { Phone } from '../support/phone';
import { defineScene } from '../support/scene';

async function playStop(phone: Phone, tourId: string, labelNumber: number) {
  await phone.openApp(`/tour/${tourId}`);
  await phone.press(new RegExp(` · ${labelNumber} · `));
  await phone.press('Forward 10 seconds');
}

async function startHarbourTour(phone: Phone) {
  await playStop(phone, 'harbour-stories-tour', 102);
  await phone.findControl('Position', 'slider').click({ position: { x: 335, y: 22 } });
  await phone.press('Next stop');
  await phone.press('Position', 'slider');
}

defineScene('first-launch-loading', async (phone) => {
  await phone.page.route(`${API_URL}/sync*`, () => {});
  await phone.openApp();
  await expect(phone.findControl('Loading', 'progressbar')).toBeVisible();
});

defineScene('first-launch-offline', async (phone) => {
  await phone.page.route(`${API_URL}/**`, (route) => route.abort());
  await phone.openApp();
  await expect(phone.findControl('Try again')).toBeVisible();
});

defineScene('not-found', async (phone) => {
  await phone.openApp('/tour/absent');
  await expect(phone.findControl('Go to Home')).toBeVisible();
});

defineScene('tours', async (phone) => {
  await phone.openApp('/tours');
  await phone.press(/^Download Harbour Stories/);
  await expect(phone.findText(/Downloaded/)).toBeVisible();
  await phone.press(/^Adults, Harbour Stories/);
  await phone.press('Start tour');
  await phone.press('Minimise player');
  await phone.press('Back');
});

defineScene('tours-not-enough-space', async (phone) => {
  await phone.openApp('/tours');
  await phone.simulate({ freeMegabytes: 20 });
  await phone.press(/^Download Harbour Stories/);
});

defineScene('tour-detail', async (phone) => {
  await startHarbourTour(phone);
  await phone.press('Minimise player');
  await phone.press('Close player');
});

defineScene('player', startHarbourTour);

defineScene('player-stop-list', async (phone) => {
  await startHarbourTour(phone);
  await phone.press('Stop list');
});

defineScene('player-speed', async (phone) => {
  await startHarbourTour(phone);
  await phone.press(/Speed$/);
});

defineScene('player-video', (phone) => playStop(phone, 'harbour-stories-tour', 104));

defineScene('player-failed', async (phone) => {
  await startHarbourTour(phone);
  await phone.simulate({ isOffline: true });
  await phone.press('Previous stop');
});

defineScene('player-at-ear', async (phone) => {
  await startHarbourTour(phone);
  await phone.simulate({ isRaised: true });
  await expect(phone.findText('Playing at your ear')).toBeVisible();
});

defineScene('player-building-history', (phone) => playStop(phone, 'building-history', 506));

defineScene('player-kids', async (phone) => {
  await playStop(phone, 'harbour-detectives', 701);
});

defineScene('tour-finish', async (phone) => {
  await playStop(phone, 'harbour-stories-tour', 110);
  await phone.press('Finish tour');
});

defineScene('tour-finish-kids', async (phone) => {
  await playStop(phone, 'harbour-detectives', 706);
  await phone.press('Finish tour');
});

defineScene('keypad', async (phone) => {
  await phone.openApp('/keypad');
  for (const digit of '103') await phone.press(digit);
});

defineScene('downloads-empty', async (phone) => {
  await phone.openApp('/downloads');
  await expect(phone.findText('No downloads yet')).toBeVisible();
});

defineScene('downloads', async (phone) => {
  await phone.openApp('/tours');
  await phone.press(/^Download Harbour Stories/);
  await expect(phone.findText(/Downloaded/)).toBeVisible();
  await phone.simulate({ isOffline: true });
  await phone.press(/^Download Colour and Form/);
  await phone.press('You', 'tab');
  await phone.press(/^Downloads/);
  await expect(phone.findText('Download failed').last()).toBeVisible();
});
