import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { EXCLUSIVE_CODE, toTourLists } from '../fixtures/catalog';
import { buildArtwork, buildStop, buildTourContent } from '../fixtures/records';
import { LOCKED_TITLE, scanCode, typeQuery } from '../support/collection';
import { perform, press, renderApp } from '../support/render-app';
import { renderWithCatalog } from '../support/render-with-catalog';

describe('Artwork Detail', () => {
  test('shows the artist, year, medium, location and text', async () => {
    await renderApp('/artwork/red-sails');

    expect(screen.getByText('Ada Lin, 1924')).toBeOnTheScreen();
    expect(screen.getByText('Oil on canvas · Floor 3, Wing B')).toBeOnTheScreen();
    expect(screen.getByText('About Red Sails.')).toBeOnTheScreen();
  });

  test('plays its audio stop in the shared player without leaving', async () => {
    const { services, getPathname } = await renderApp('/artwork/red-sails');

    await press('Listen, No. 102 · 1:00');

    expect(services.playback.store.getState().nowPlaying?.stop.id).toBe('stop-102');
    expect(getPathname()).toBe('/artwork/red-sails');
  });

  test('pauses its stop', async () => {
    const { services } = await renderApp('/artwork/red-sails');
    await press(/^Listen/);

    await press(/^Pause, No\. 102/);

    expect(services.playback.transport.store.getState().status).toBe('paused');
  });

  test('opens the player for a video stop', async () => {
    const artwork = buildArtwork({ id: 'print', title: 'Print', stopId: 'stop-103' });
    const { getPathname } = await renderWithCatalog('/artwork/print', { artworks: [artwork] });

    await press(/^Watch/);

    expect(getPathname()).toBe('/player');
  });

  test('shows the transcript on request', async () => {
    await renderApp('/artwork/red-sails');

    await press('Show transcript');

    expect(screen.getByText('Transcript of Red Sails.')).toBeOnTheScreen();
  });

  test('opens the map at its pin', async () => {
    const { getPathname } = await renderApp('/artwork/red-sails');

    await press('Show on map');

    expect(getPathname()).toBe('/locate');
  });

  test('opens the zoom viewer', async () => {
    await renderApp('/artwork/red-sails');

    await press('Look closer: Picture of Red Sails');

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  test('closes the zoom viewer', async () => {
    await renderApp('/artwork/red-sails');
    await press(/^Look closer/);

    await press('Close');

    expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
  });

  test('offers no control for a picture, stop or pin that it lacks', async () => {
    const artwork = buildArtwork({ id: 'bare', title: 'Bare', imageUrl: null, imageDetails: null });
    await renderWithCatalog('/artwork/bare', { artworks: [artwork] });

    expect(screen.getByText('No picture of this work yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Look closer|Listen|Show on map/ })).toBeNull();
  });

  test('hides the stop, location and exhibition once the exhibition has ended', async () => {
    const artwork = buildArtwork({
      id: 'wall',
      title: 'Wall',
      exhibitionId: 'salt',
      stopId: 'stop-901',
    });
    await renderWithCatalog('/artwork/wall', { artworks: [artwork] });

    expect(screen.getByRole('heading', { name: 'Wall' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Listen|Show on map|Salt and Stone/ })).toBeNull();
  });

  test('says that an unknown artwork is not available', async () => {
    await renderApp('/artwork/absent');

    expect(screen.getByText('This isn’t available')).toBeOnTheScreen();
  });

  test('recovers from a damaged artwork file once back online', async () => {
    const { device, restart } = await renderApp('/');
    for (const path of device.fileStorage.files.keys()) {
      if (path.includes('artworks')) device.fileStorage.files.delete(path);
    }
    device.server.network = 'offline';
    await restart('/artwork/red-sails');
    expect(screen.getByText('The collection couldn’t be loaded')).toBeOnTheScreen();

    device.server.network = 'online';
    await press('Try again');

    expect(screen.getByRole('heading', { name: 'Red Sails' })).toBeOnTheScreen();
  });
});

describe('a locked work', () => {
  /** The server omits such a stop, but a tour downloaded before the work was locked keeps it. */
  const tour = buildTourContent({ id: 'old', title: 'Old Tour' }, [
    buildStop({ labelNumber: 5, title: 'A stop', artworkId: 'cat' }),
  ]);

  function expectLockedScreen(): void {
    expect(screen.getByRole('heading', { name: 'This work is locked' })).toBeOnTheScreen();
    expect(screen.queryByText(/Harbourmaster/)).toBeNull();
  }

  test('cannot be reached by deep link', async () => {
    await renderApp('/artwork/cat');

    expectLockedScreen();
  });

  test('cannot be reached by search', async () => {
    await renderApp('/search');

    await typeQuery('harbourmaster');

    expect(screen.getByText("No results for 'harbourmaster'")).toBeOnTheScreen();
  });

  test('is not among its exhibition’s artworks', async () => {
    await renderApp('/exhibition/harbour');

    expect(screen.getByText('Red Sails')).toBeOnTheScreen();
    expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
  });

  test.each(['/search', '/search?exhibitionId=harbour'])(
    'cannot be reached by browsing %s',
    async (url) => {
      await renderApp(url);

      expect(screen.getByText('1 work')).toBeOnTheScreen();
      expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
    },
  );

  test('cannot be reached from a tour', async () => {
    await renderWithCatalog('/tour/old', toTourLists([tour]));
    await press('Start tour');

    await press(/artwork/i);

    expectLockedScreen();
  });

  test('cannot be reached from the keypad', async () => {
    await renderWithCatalog('/keypad', toTourLists([tour]));
    await press('5');
    await press('Play stop');

    await press(/artwork/i);

    expectLockedScreen();
  });

  test('can be searched for once it is unlocked', async () => {
    const { device } = await renderApp('/scan');
    await scanCode(device, `GX:${EXCLUSIVE_CODE}`);
    await perform(() => router.push('/search'));

    await typeQuery('harbourmaster');

    expect(screen.getByRole('button', { name: /^The Harbourmaster’s Cat/ })).toBeOnTheScreen();
  });
});

describe('Unlocked Works', () => {
  test('shows the hint in place of a locked work’s title', async () => {
    await renderApp('/unlocked-works');

    expect(screen.getByText('Find the code in the galleries')).toBeOnTheScreen();
    expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
  });

  test('opens from the You tab, which counts the unlocks', async () => {
    const { getPathname } = await renderApp('/you');

    await press('Unlocked Works, 0 of 1');

    expect(getPathname()).toBe('/unlocked-works');
  });

  test('opens from the scanner', async () => {
    const { getPathname } = await renderApp('/scan');

    await press('Unlocked Works');

    expect(getPathname()).toBe('/unlocked-works');
  });

  test('says so when the museum has no app-only works', async () => {
    await renderWithCatalog('/unlocked-works', { artworks: [] });

    expect(screen.getByText('No app-only works just now')).toBeOnTheScreen();
  });
});
