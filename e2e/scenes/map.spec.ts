import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { lengthenListings, removeContent } from '../support/catalog-changes';
import { waitForStoredFloors } from '../support/floor-images';
import type { Phone } from '../support/phone';
import { defineScene } from '../support/scene';

async function openMap(phone: Phone, path = '/map') {
  await phone.openApp(path);
  await waitForStoredFloors(phone);
  await expect(phone.page.getByTestId(/^pin-/).first()).toBeAttached();
}

defineScene('map', openMap);

defineScene('map-wing', async (phone) => {
  await openMap(phone);
  await phone.press('Floor 3', 'radio');
  await phone.press(/^Wing B/, 'radio');
});

defineScene('map-exhibition', async (phone) => {
  await openMap(phone);
  await phone.press('Floor 2', 'radio');
  await phone.page.getByTestId('pin-harbour-stories').click();
});

defineScene('map-offline', async (phone) => {
  await openMap(phone);
  await phone.cutConnection();
  await phone.press('Floor 4', 'radio');
});

defineScene('map-list', async (phone) => {
  await openMap(phone);
  await phone.press('Show as a list');
});

defineScene('map-venue', (phone) => openMap(phone, '/locate?pinId=pin-studio'));
defineScene('map-lift', (phone) => openMap(phone, '/locate?pinId=pin-lift-6a'));
defineScene('map-artwork', (phone) => openMap(phone, '/locate?pinId=pin-103'));
defineScene('map-tour', (phone) => openMap(phone, '/locate?tourId=harbour-stories-tour'));

async function openLocation(phone: Phone, pinId: string) {
  await phone.openApp(`/location/${pinId}`);
  await waitForStoredFloors(phone);
  await expect(phone.findControl(/Show on map$/)).toBeVisible();
}

defineScene('location-toilets', (phone) => openLocation(phone, 'pin-toilets-3b'));
defineScene('location-lift', (phone) => openLocation(phone, 'pin-lift-1a'));
defineScene('location-venue', (phone) => openLocation(phone, 'pin-studio'));
defineScene('location-room', (phone) => openLocation(phone, 'pin-101'));

defineScene('map-stop-playing', async (phone) => {
  await phone.openApp('/tour/building-history');
  await phone.press(/ · 506 · /);
  await waitForStoredFloors(phone);
  await phone.press('Locate');
  await expect(phone.page.getByTestId('pin-506')).toBeVisible();
});

defineScene('map-long-text', async (phone) => {
  await lengthenListings(phone);
  await openMap(phone, '/locate?pinId=pin-harbour-stories');
});

defineScene('map-plan-missing', async (phone) => {
  await phone.page.route(`${API_URL}/media/*`, (route) => route.abort());
  await phone.openApp();
  await expect(phone.findText(/^Good /)).toBeVisible();
  await phone.simulate({ isOffline: true });
  await phone.press('Map', 'tab');
  await expect(phone.findText('This plan isn’t saved yet')).toBeVisible();
});

defineScene('map-plan-downloading', async (phone) => {
  await phone.page.route(`${API_URL}/media/*`, () => {});
  await phone.openApp('/map');
  await expect(phone.page.getByTestId('pin-cafe')).toBeVisible();
});

defineScene('map-empty', async (phone) => {
  await removeContent(phone);
  await phone.openApp('/map');
  await expect(phone.findText('No map yet')).toBeVisible();
});
