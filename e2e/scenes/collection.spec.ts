import { expect } from '@playwright/test';

import type { Artwork } from '@/types/catalog';

import { API_URL } from '../support/addresses';
import { changeCatalog, LONG_TEXT } from '../support/catalog-changes';
import { scanCode, searchFor, SAMPLE_CODES } from '../support/collection';
import type { Phone } from '../support/phone';
import { defineScene } from '../support/scene';

/** As a collection import leaves a work: a catalogue line and nothing else. */
function stripArtwork(artwork: Artwork): Artwork {
  const absentFields = { imageUrl: null, imageDetails: null, stopId: null, pinId: null };
  return { ...artwork, ...absentFields, exhibitionId: null, title: LONG_TEXT, body: '' };
}

/** Damages the stored catalogue, so that the next launch has no artwork index. */
async function deleteStoredArtworks(phone: Phone): Promise<void> {
  await phone.openApp('/search');
  await expect(phone.findText(/^\d+ works$/)).toBeVisible();
  await phone.page.evaluate(async () => {
    const cache = await caches.open('catalog');
    for (const request of await cache.keys()) {
      if (request.url.includes('artworks')) await cache.delete(request);
    }
  });
}

defineScene('scanner', async (phone) => {
  await phone.openApp('/scan');
  await phone.press('Torch', 'switch');
});

defineScene('scanner-with-mini-player', async (phone) => {
  await phone.openApp('/scan');
  await scanCode(phone, SAMPLE_CODES.redSails);
  await phone.press(/^Listen/);
  await phone.press('Back');
});

defineScene('scanner-foreign-code', async (phone) => {
  await phone.openApp('/scan');
  await scanCode(phone, 'https://example.com/offer');
  await expect(phone.findText('Not a gallery code')).toBeVisible();
});

defineScene('scanner-denied', async (phone) => {
  await phone.openApp('/scan');
  await expect(phone.findControl('Torch', 'switch')).toBeVisible();
  await phone.simulate({ cameraPermission: 'denied' });
  await expect(phone.findControl('Open settings')).toBeVisible();
});

defineScene('scanner-checking', async (phone) => {
  await phone.openApp('/scan');
  await expect(phone.findControl('Torch', 'switch')).toBeVisible();
  await phone.page.route(`${API_URL}/sync*`, () => {});
  await scanCode(phone, 'GX:ABCD2345');
  await expect(phone.findText('Checking this code…')).toBeVisible();
});

defineScene('enter-code', async (phone) => {
  await phone.openApp('/enter-code');
  await phone.findControl('Artwork code', 'textbox').fill('MZH2 E9');
});

defineScene('enter-code-not-found', async (phone) => {
  await phone.openApp('/enter-code');
  await phone.findControl('Artwork code', 'textbox').fill('ABCD-2345');
  await phone.press('Open artwork');
  await expect(phone.findText(/Code not found/)).toBeVisible();
});

defineScene('artwork', async (phone) => {
  await phone.openApp('/artwork/crossing-at-first-light');
  await expect(phone.findControl(/^Listen/)).toBeVisible();
});

defineScene('artwork-transcript', async (phone) => {
  await phone.openApp('/artwork/red-sails-at-evening');
  await phone.press(/^Listen/);
  await phone.press('Show transcript');
  await phone
    .findControl('Hide transcript')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
});

defineScene('artwork-zoom', async (phone) => {
  await phone.openApp('/artwork/red-sails-at-evening');
  await phone.press(/^Look closer/);
  await phone.press('Zoom in');
});

defineScene('artwork-without-picture', async (phone) => {
  await changeCatalog(phone, ({ artworks }) => ({ artworks: artworks.map(stripArtwork) }));
  await phone.openApp('/artwork/red-sails-at-evening');
  await expect(phone.findText(LONG_TEXT)).toBeVisible();
});

defineScene('artwork-locked', async (phone) => {
  await phone.openApp('/artwork/the-visitor');
  await expect(phone.findControl('Scan a code')).toBeVisible();
});

defineScene('artwork-unlocked', async (phone) => {
  await phone.openApp('/scan');
  await scanCode(phone, SAMPLE_CODES.harbourmastersCat);
  await expect(phone.findText('App-only work').first()).toBeVisible();
});

defineScene('unlocked-works', async (phone) => {
  await phone.openApp('/scan');
  await scanCode(phone, SAMPLE_CODES.harbourmastersCat);
  await expect(phone.findText('1 of 3 app-only works found')).toBeVisible();
  await phone.openApp('/unlocked-works');
  await expect(phone.findControl('Scan a code')).toBeVisible();
});

defineScene('unlocked-works-empty', async (phone) => {
  await changeCatalog(phone, () => ({ artworks: [] }));
  await phone.openApp('/unlocked-works');
  await expect(phone.findControl('Browse the collection')).toBeVisible();
});

defineScene('search', async (phone) => {
  await phone.openApp('/search');
  for (const query of ['lighthouse', 'Edith Carrowby', 'ink', '1987.14.2'])
    await searchFor(phone, query);
  await phone.press('Clear text');
});

defineScene('search-results', async (phone) => {
  await phone.openApp('/search');
  await searchFor(phone, 'harbour');
  await expect(phone.findControl('Exhibitions', 'heading')).toBeVisible();
});

defineScene('search-no-results', async (phone) => {
  await phone.openApp('/search');
  await searchFor(phone, 'dinosaurs');
  await expect(phone.findText("No results for 'dinosaurs'")).toBeVisible();
});

defineScene('search-long-query', async (phone) => {
  await phone.openApp('/search');
  await searchFor(phone, `Dinosaurs in ${LONG_TEXT}`);
  await expect(phone.findText(/^No results for/)).toBeVisible();
});

defineScene('collection-filtered', async (phone) => {
  await phone.openApp('/search?exhibitionId=night-gardens');
  await expect(phone.findControl('Night Gardens', 'radio')).toBeChecked();
});

defineScene('collection-without-pictures', async (phone) => {
  await changeCatalog(phone, ({ artworks }) => ({ artworks: artworks.map(stripArtwork) }));
  await phone.openApp('/search');
  await expect(phone.findText(LONG_TEXT).first()).toBeVisible();
});

defineScene('collection-empty-offline', async (phone) => {
  await changeCatalog(phone, () => ({ artworks: [] }));
  await phone.openApp('/search');
  await expect(phone.findText('No artworks yet')).toBeVisible();
  await phone.cutConnection();
});

defineScene('collection-loading', async (phone) => {
  await deleteStoredArtworks(phone);
  await phone.page.route(`${API_URL}/sync*`, () => {});
  await phone.openApp('/search');
  await expect(phone.findControl('Loading', 'progressbar')).toBeVisible();
});

defineScene('artwork-index-unavailable', async (phone) => {
  await deleteStoredArtworks(phone);
  await phone.cutConnection();
  await phone.openApp('/artwork/red-sails-at-evening');
  await expect(phone.findControl('Try again')).toBeVisible();
});
