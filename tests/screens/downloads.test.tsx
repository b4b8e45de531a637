import { screen } from '@testing-library/react-native';

import { harbourTour, toTourLists } from '../fixtures/catalog';
import { buildStop, buildTourContent } from '../fixtures/records';
import { perform, press, renderApp } from '../support/render-app';

test('a download is refused with a prompt when space is short', async () => {
  const { device } = await renderApp('/tours');
  device.fileStorage.freeByteCount = 20_000_000;

  await press(/^Download Harbour Stories/);

  expect(screen.getByText(/needs 50.0 MB of free space, and your phone has 20.0 MB/)).toBeVisible();
});

test('short of space and with no download to remove, the prompt streams the tour', async () => {
  const { device } = await renderApp('/tours');
  device.fileStorage.freeByteCount = 20_000_000;
  await press(/^Download Harbour Stories/);

  await press('Listen online');

  expect(device.audioPlayer.playedTitles).toEqual(['Welcome']);
});

test('short of space, the prompt leads to the downloads that can be removed', async () => {
  const app = await renderApp('/tours');
  await press(/^Download Shape Safari/);
  app.device.fileStorage.freeByteCount = 20_000_000;
  await press(/^Download Harbour Stories/);

  await press('Manage downloads');

  expect(app.getPathname()).toBe('/downloads');
});

test('the Downloads screen downloads a further tour', async () => {
  const app = await renderApp('/tours');
  await press(/^Download Harbour Stories/);
  await app.restart('/downloads');

  await press(/^Download Shape Safari/);

  expect(screen.getByRole('button', { name: 'Remove download of Shape Safari' })).toBeVisible();
});

test('a failed download can be retried', async () => {
  const { server } = await renderApp('/tour/harbour-tour');
  server.network = 'offline';
  await press(/^Download Harbour Stories/);
  await perform(() => {}, 10_000);

  server.network = 'online';
  await press('Retry download of Harbour Stories');

  expect(screen.getByText('Downloaded')).toBeVisible();
});

test('until an update is complete, the tour plays its old stops', async () => {
  const { device, server, services } = await renderApp('/tour/harbour-tour');
  await press(/^Download Harbour Stories/);
  const newStop = buildStop({
    labelNumber: 101,
    title: 'New welcome',
    mediaUrl: '/media/absent.m4a',
  });
  server.publishChanges(
    toTourLists([
      buildTourContent({ id: harbourTour.tour.id, title: 'Harbour Stories' }, [newStop]),
    ]),
  );
  await perform(() => services.catalogRepository.syncCatalog());

  await press('Start tour');

  expect(device.audioPlayer.playedTitles).toEqual(['Welcome']);
});

test('the Downloads screen removes a tour', async () => {
  const app = await renderApp('/tours');
  await press(/^Download Harbour Stories/);
  await app.restart('/downloads');

  await press('Remove download of Harbour Stories');
  await press('Remove');

  expect(screen.getByText('No downloads yet')).toBeVisible();
});
