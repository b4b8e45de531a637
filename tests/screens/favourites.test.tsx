import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getImageFile } from '@/lib/media/media-file';

import { visitor } from '../fixtures/accounts';
import { buildArtwork } from '../fixtures/records';
import {
  ARTWORK_URL,
  renderAsGuest,
  renderSignedIn,
  resumeApp,
  signInWithPassword,
} from '../support/account-screens';
import { listFavouriteIds, startSession } from '../support/accounts';
import { perform, press } from '../support/render-app';

const EMPTY_TITLE = 'Tap the heart on any artwork';

async function renderFavouritesWithRedSails() {
  const app = await renderSignedIn(ARTWORK_URL);
  await press('Add to Favourites');
  return app.restart('/favourites');
}

test('acceptance check 5: a guest on Artwork Detail taps the heart; Sign In opens, and after signing in the artwork appears in Favourites', async () => {
  const app = await renderAsGuest(ARTWORK_URL);

  await press('Add to Favourites');
  expect(app.getPathname()).toBe('/sign-in');
  await signInWithPassword();
  expect(app.getPathname()).toBe(ARTWORK_URL);
  await perform(() => router.push('/favourites'));

  expect(screen.getByRole('button', { name: /^Red Sails, Ada Lin/ })).toBeVisible();
  expect(listFavouriteIds(app.server)).toEqual(['red-sails']);
});

test('leaving Sign In cancels the tap on the heart', async () => {
  const app = await renderAsGuest(ARTWORK_URL);
  await press('Add to Favourites');
  await press('Back');

  await perform(() => router.push('/sign-in'));
  await signInWithPassword();

  expect(screen.getByRole('button', { name: 'Add to Favourites' })).toBeVisible();
  expect(listFavouriteIds(app.server)).toEqual([]);
});

test('a favourite’s picture is stored, so that it shows offline', async () => {
  const { services, server } = await renderSignedIn(ARTWORK_URL);
  const artwork = buildArtwork({ id: 'red-sails', title: 'A picture that no stop shares' });
  server.publishChanges({ artworks: [artwork] });
  await perform(() => services.catalogRepository.syncCatalog());

  await press('Add to Favourites');

  expect(services.mediaLibrary.hasFile(getImageFile(artwork, 'thumbnail')!)).toBe(true);
});

test('without favourites, the screen says how to add one', async () => {
  await renderSignedIn('/favourites');

  expect(screen.getByText(EMPTY_TITLE)).toBeVisible();
});

test('on a new phone, the empty state waits for the account’s favourites', async () => {
  const { services, server } = await renderAsGuest('/favourites');
  server.delayMs = 1000;

  await perform(() => startSession({ ...services, server }, visitor));
  expect(screen.queryByText(EMPTY_TITLE)).toBeNull();

  await perform(() => {}, 2000);
  expect(screen.getByText(EMPTY_TITLE)).toBeVisible();
});

test('favourites that failed to load on a new phone can be retried', async () => {
  const { services, server } = await renderAsGuest('/favourites');
  server.network = 'captivePortal';
  await perform(() => startSession({ ...services, server }, visitor));
  expect(screen.getByText('Your favourites didn’t load')).toBeVisible();
  server.network = 'online';

  await press('Try again');

  expect(screen.getByText(EMPTY_TITLE)).toBeVisible();
});

test('a favourite is removed from the grid', async () => {
  const { server } = await renderFavouritesWithRedSails();

  await press('Remove Red Sails from Favourites');

  expect(screen.getByText(EMPTY_TITLE)).toBeVisible();
  expect(listFavouriteIds(server)).toEqual([]);
});

test('Undo restores a removed favourite', async () => {
  const { server } = await renderFavouritesWithRedSails();
  await press('Remove Red Sails from Favourites');

  await press('Undo');

  expect(screen.getByText('Red Sails')).toBeVisible();
  expect(listFavouriteIds(server)).toEqual(['red-sails']);
});

test('a favourite made offline is Pending, survives a restart, and is sent on reconnection', async () => {
  const firstLaunch = await renderSignedIn(ARTWORK_URL);
  await perform(() => firstLaunch.device.setOnline(false));
  await press('Add to Favourites');
  const { device, server } = await firstLaunch.restart('/favourites');
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await perform(() => device.setOnline(true));

  expect(screen.queryByText('Pending')).toBeNull();
  expect(listFavouriteIds(server)).toEqual(['red-sails']);
});

test('a favourite is never a way into a locked work', async () => {
  const { server, device } = await renderSignedIn('/favourites');
  const favourites = [{ artworkId: 'cat', createdAt: visitor.createdAt }];
  server.replyOnce('GET /favourites', { status: 200, body: { favourites } });

  await resumeApp(device);

  expect(screen.getByText(EMPTY_TITLE)).toBeVisible();
});

test('the heart does not change if the action cannot be stored', async () => {
  const { device, server } = await renderSignedIn(ARTWORK_URL);
  jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full.'));

  await press('Add to Favourites');

  expect(screen.getByText('Couldn’t save that')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to Favourites' })).toBeVisible();
  expect(listFavouriteIds(server)).toEqual([]);
});
