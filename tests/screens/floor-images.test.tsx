import { screen } from '@testing-library/react-native';

import type { MapFloor } from '@/types/catalog';

import { FakeDevice } from '../fakes/fake-device';
import { buildCatalog } from '../fixtures/catalog';
import { buildFloor } from '../fixtures/records';
import { layOutMap, listMarkerIds, renderMap } from '../support/map';
import { perform, press, renderApp, type RenderedApp } from '../support/render-app';
import { renderWithCatalog } from '../support/render-with-catalog';

const { mapFloors } = buildCatalog();

function getStoredUri({ imageUrl }: MapFloor): string {
  return `file://${imageUrl}`;
}

test('acceptance check 1: offline after the first sync, the floor-4 image and its pins render', async () => {
  const firstLaunch = await renderApp('/');
  firstLaunch.server.network = 'offline';
  const app = await firstLaunch.restart('/map');
  await layOutMap();

  await press('Floor 4', 'radio');

  expect(app.device.floorMap.image?.uri).toBe(getStoredUri(buildFloor(4)));
  expect(listMarkerIds(app)).toEqual(['pin-mist', 'pin-toilets']);
});

test('the first sync stores all six images without opening the map', async () => {
  const { device } = await renderApp('/');

  expect([...device.fileStorage.files.keys()]).toEqual(
    expect.arrayContaining(mapFloors.map(({ imageUrl }) => imageUrl.slice(1))),
  );
});

test('a new version replaces the stored image', async () => {
  const { device, server, services } = await renderMap();

  server.publishChanges({ mapFloors: [buildFloor(1, 2), ...mapFloors.slice(1)] });
  await perform(() => services.catalogRepository.syncCatalog());

  expect(device.floorMap.image?.uri).toBe(getStoredUri(buildFloor(1, 2)));
});

test('a replaced image is deleted once its successor is stored', async () => {
  const { device, server, services } = await renderApp('/');

  server.publishChanges({ mapFloors: [buildFloor(1, 2), ...mapFloors.slice(1)] });
  await perform(() => services.catalogRepository.syncCatalog());

  expect(device.fileStorage.files.has(buildFloor(1).imageUrl.slice(1))).toBe(false);
});

describe('while a new version cannot be fetched', () => {
  const newFloor = { ...buildFloor(1, 2), height: 1200 };

  async function syncNewVersion({ server, services }: RenderedApp): Promise<void> {
    jest.spyOn(server, 'fetchMedia').mockRejectedValue(new Error('Connection reset.'));
    server.publishChanges({ mapFloors: [newFloor, ...mapFloors.slice(1)] });
    await perform(() => services.catalogRepository.syncCatalog());
  }

  test('the previous image is shown after an offline restart', async () => {
    const firstLaunch = await renderApp('/');
    await syncNewVersion(firstLaunch);
    firstLaunch.server.network = 'offline';

    const { device } = await firstLaunch.restart('/map');
    await layOutMap();

    expect(device.floorMap.image?.uri).toBe(getStoredUri(buildFloor(1)));
  });

  test('the previous image keeps its own proportions', async () => {
    const app = await renderMap();
    const expectedCorners = app.device.floorMap.image?.corners;

    await syncNewVersion(app);

    expect(app.device.floorMap.image?.corners).toEqual(expectedCorners);
  });
});

test('online, an image that is not stored yet is reported as unfinished', async () => {
  const device = new FakeDevice();
  jest.spyOn(device.server, 'fetchMedia').mockRejectedValue(new Error('Connection reset.'));

  await renderApp('/map', device);
  await layOutMap();

  expect(screen.getByText('This plan hasn’t finished downloading')).toBeVisible();
});

test('offline, an image that was never stored offers the list', async () => {
  const device = new FakeDevice();
  jest.spyOn(device.server, 'fetchMedia').mockRejectedValue(new Error('Unreachable'));
  await renderApp('/map', device);
  await perform(() => device.setOnline(false));

  await press('See the list');

  expect(screen.getByRole('button', { name: /^Colonnade Café/ })).toBeVisible();
});

test('a museum without floors says so', async () => {
  await renderWithCatalog('/map', { mapFloors: [], mapPins: [] });

  expect(screen.getByText('No map yet')).toBeVisible();
});
