import { expect } from '@playwright/test';

import { removeContent } from '../support/catalog-changes';
import type { Phone } from '../support/phone';
import { defineScene } from '../support/scene';
import {
  answerQuestion,
  collectEveryStamp,
  fetchTourStops,
  lengthenTours,
  playStop,
  seekToEnd,
  startHarbourTour,
} from '../support/tours';

async function openStartedTour(phone: Phone) {
  await startHarbourTour(phone);
  await phone.press('Minimise player');
  await phone.press('Close player');
}

async function typeStopNumber(phone: Phone, digits: string) {
  await phone.openApp('/keypad');
  for (const digit of digits) await phone.press(digit);
}

defineScene('tours', async (phone) => {
  await phone.openApp('/tours');
  await phone.press(/^Download Harbour Stories/);
  await expect(phone.findText(/Downloaded/)).toBeVisible();
  await phone.press(/^Adults, Harbour Stories/);
  await phone.press('Start tour');
  await phone.press('Minimise player');
  await phone.press('Back');
});

defineScene('tours-kids-offline', async (phone) => {
  await phone.openApp('/tours');
  await phone.press('Kids', 'radio');
  await phone.simulate({ isOffline: true });
  await expect(phone.findText(/^Offline/)).toBeVisible();
});

defineScene('tours-empty', async (phone) => {
  await removeContent(phone);
  await phone.openApp('/tours');
  await expect(phone.findText('No tours yet')).toBeVisible();
});

defineScene('tours-long-text', async (phone) => {
  await lengthenTours(phone);
  await phone.openApp('/tours');
  await expect(phone.findControl('Displays', 'heading')).toBeVisible();
});

defineScene('tour-detail', openStartedTour);

defineScene('tour-detail-offline', async (phone) => {
  await phone.openApp('/tour/building-history');
  await expect(phone.findControl('Start tour')).toBeVisible();
  await phone.simulate({ isOffline: true });
});

defineScene('tour-detail-long-text', async (phone) => {
  await lengthenTours(phone);
  await phone.openApp('/tour/harbour-detectives');
  await expect(phone.findControl('Start tour')).toBeVisible();
});

defineScene('tour-restart', async (phone) => {
  await openStartedTour(phone);
  await phone.press('Start again');
});

defineScene('tour-finish', async (phone) => {
  const stops = await fetchTourStops('building-history');
  await playStop(phone, 'building-history', 501);
  for (const stop of stops) {
    await seekToEnd(phone);
    await phone.press(stop === stops.at(-1) ? 'Finish tour' : 'Next stop');
  }
  await expect(phone.findText('Tour complete')).toBeVisible();
});

defineScene('tour-finish-missed-stops', async (phone) => {
  await playStop(phone, 'harbour-stories-tour', 110);
  await seekToEnd(phone);
  await phone.press('Finish tour');
});

defineScene('tour-finish-kids', (phone) => collectEveryStamp(phone, 'harbour-detectives'));

defineScene('tour-finish-kids-missed-stamps', async (phone) => {
  const lastStop = (await fetchTourStops('harbour-detectives')).at(-1)!;
  await playStop(phone, 'harbour-detectives', lastStop.labelNumber);
  await answerQuestion(phone, lastStop);
  await phone.press('Finish tour');
});

defineScene('keypad-empty', async (phone) => {
  await phone.openApp('/keypad');
  await expect(phone.findText('Type the number on the label')).toBeVisible();
});

defineScene('keypad', (phone) => typeStopNumber(phone, '103'));

defineScene('keypad-no-match', (phone) => typeStopNumber(phone, '199'));
