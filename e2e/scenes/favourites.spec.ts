import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import type { Phone } from '../support/phone';
import { defineScene } from '../support/scene';
import { openSignedIn } from '../support/visitor-account';

const FAVOURITES_URL = `${API_URL}/favourites`;
const FAVOURITE_IDS = [
  'red-sails-at-evening',
  'lantern-night',
  'seven-bells',
  'two-carp-one-petal',
  'regatta',
];

// Scenes share the test logins, so they replace replies and never change an account.
async function replaceFavourites(phone: Phone, artworkIds: string[]) {
  const favourites = artworkIds.map((artworkId) => ({
    artworkId,
    createdAt: '2027-01-01T10:00:00Z',
  }));
  await phone.page.route(FAVOURITES_URL, (route) => route.fulfill({ json: { favourites } }));
}

async function removeFavouriteOffline(phone: Phone) {
  await replaceFavourites(phone, FAVOURITE_IDS);
  await openSignedIn(phone, 'visitor', '/favourites');
  await expect(phone.findControl(/^Remove Regatta/)).toBeVisible();
  await phone.simulate({ isOffline: true });
  await phone.press(/^Remove Seven Bells/);
}

defineScene('you-member', async (phone) => {
  await replaceFavourites(phone, FAVOURITE_IDS);
  await openSignedIn(phone, 'member', '/you');
  await expect(phone.findControl('Favourites, 5')).toBeVisible();
});

defineScene('favourites', async (phone) => {
  await replaceFavourites(phone, FAVOURITE_IDS);
  await openSignedIn(phone, 'visitor', '/favourites');
  await expect(phone.findControl(/^Remove Regatta/)).toBeVisible();
});

defineScene('favourites-undo', removeFavouriteOffline);

defineScene('favourites-pending', async (phone) => {
  await removeFavouriteOffline(phone);
  await phone.press('Undo');
  await expect(phone.findText('Pending')).toBeVisible();
});

defineScene('favourites-empty', async (phone) => {
  await replaceFavourites(phone, []);
  await openSignedIn(phone, 'visitor', '/favourites');
  await expect(phone.findText('Tap the heart on any artwork')).toBeVisible();
});

defineScene('favourites-signed-out', async (phone) => {
  await phone.openApp('/favourites');
  await expect(phone.findControl('Sign in')).toBeVisible();
});

defineScene('favourites-loading', async (phone) => {
  await phone.page.route(FAVOURITES_URL, () => {});
  await openSignedIn(phone, 'visitor', '/favourites');
  await expect(phone.findControl('Favourites', 'heading')).toBeVisible();
});

defineScene('favourites-error', async (phone) => {
  await phone.page.route(FAVOURITES_URL, (route) => route.abort());
  await openSignedIn(phone, 'visitor', '/favourites');
  await expect(phone.findText('Your favourites didn’t load')).toBeVisible();
});
