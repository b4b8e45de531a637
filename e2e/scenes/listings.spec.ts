import { expect } from '@playwright/test';

import { lengthenListings, removeContent } from '../support/catalog-changes';
import type { Phone } from '../support/phone';
import { defineScene } from '../support/scene';

async function openListing(phone: Phone, path: string) {
  await phone.openApp(path);
  await expect(phone.findText(/^Last updated/)).toBeVisible();
}

defineScene('whats-on-exhibitions', (phone) => openListing(phone, '/whats-on'));
defineScene('whats-on-events', (phone) => openListing(phone, '/whats-on?tab=events'));
defineScene('whats-on-upcoming', (phone) => openListing(phone, '/whats-on?tab=upcoming'));

defineScene('whats-on-pick-dates', async (phone) => {
  await openListing(phone, '/whats-on?tab=events');
  await phone.press('Pick dates');
});

defineScene('whats-on-empty-offline', async (phone) => {
  await openListing(phone, '/whats-on?tab=upcoming');
  await phone.press('Today', 'radio');
  await phone.simulate({ isOffline: true });
});

defineScene('whats-on-long-text', async (phone) => {
  await lengthenListings(phone);
  await openListing(phone, '/whats-on?tab=events');
});

defineScene('exhibition', (phone) => openListing(phone, '/exhibition/harbour-stories'));
defineScene('exhibition-upcoming', (phone) => openListing(phone, '/exhibition/woven-light'));

defineScene('exhibition-tours', async (phone) => {
  await openListing(phone, '/exhibition/harbour-stories');
  await phone.findText(/^Last updated/).scrollIntoViewIfNeeded();
});

defineScene('exhibition-long-text', async (phone) => {
  await lengthenListings(phone);
  await openListing(phone, '/exhibition/harbour-stories');
});

defineScene('event', (phone) => openListing(phone, '/event/print-a-travel-poster'));
defineScene('dine-and-shop', (phone) => openListing(phone, '/dine-and-shop'));

defineScene('dine-and-shop-long-text', async (phone) => {
  await lengthenListings(phone);
  await openListing(phone, '/dine-and-shop');
});

defineScene('dine-and-shop-empty', async (phone) => {
  await removeContent(phone);
  await openListing(phone, '/dine-and-shop');
});

defineScene('whats-on-range', async (phone) => {
  await openListing(phone, '/whats-on?tab=events');
  await phone.press('Pick dates');
  await phone.page.getByLabel('To', { exact: true }).fill(`${new Date().getFullYear() + 1}-01-31`);
  await phone.press('Show these dates');
});
