import { expect, type Locator } from '@playwright/test';

import { changeCatalog, lengthenListings, removeContent } from '../support/catalog-changes';
import { waitForStoredFloors } from '../support/floor-images';
import type { Phone } from '../support/phone';
import { defineScene } from '../support/scene';

async function openHome(phone: Phone) {
  const date = new Date().toISOString().slice(0, 10);
  await phone.page.clock.setFixedTime(`${date}T11:30:00Z`);
  await phone.openApp();
  await waitForStoredFloors(phone);
}

function scrollToCenter(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

defineScene('home', openHome);

defineScene('home-events', async (phone) => {
  await openHome(phone);
  await scrollToCenter(phone.findControl(/Fold a Paper Bird/));
});

defineScene('home-offline', async (phone) => {
  await openHome(phone);
  await phone.simulate({ isOffline: true });
  await scrollToCenter(phone.findText(/^Offline/));
});

defineScene('home-holiday-continue', async (phone) => {
  const date = new Date().toISOString().slice(0, 10);
  await changeCatalog(phone, ({ museum }) => ({
    museum: { ...museum, hoursExceptions: [{ date, period: null, note: 'Founders’ Day' }] },
  }));
  await openHome(phone);
  await phone.press(/^Tours, /);
  await phone.press(/^Adults, Harbour Stories/);
  await phone.press('Start tour');
  await phone.press('Minimise player');
  await phone.press('Close player');
  await phone.press('Back');
  await phone.press('Home', 'tab');
});

defineScene('home-empty', async (phone) => {
  await removeContent(phone);
  await phone.openApp();
  await expect(phone.findText('Opening hours aren’t listed yet')).toBeVisible();
});

defineScene('home-long-text', async (phone) => {
  await lengthenListings(phone);
  await openHome(phone);
});
