import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { MapFloor } from '@/types/catalog';

import { FakeDevice } from '../fakes/fake-device';
import { buildCatalog } from '../fixtures/catalog';
import { buildFloor, buildPin } from '../fixtures/records';
import { perform, press, renderApp, type RenderedApp } from '../support/render-app';
import { renderWithCatalog } from '../support/render-with-catalog';

const { mapPins, mapFloors, artworks } = buildCatalog();

async function layOutMap(): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: 680 };
  await fireEvent(screen.getByTestId('map-area'), 'layout', { nativeEvent: { layout } });
}

async function renderMap(url = '/map'): Promise<RenderedApp> {
  const app = await renderApp(url);
  await layOutMap();
  return app;
}

function listMarkerIds({ device }: RenderedApp): string[] {
  return device.floorMap.markers.map(({ id }) => id);
}

function getStoredUri({ imageUrl }: MapFloor): string {
  return `file://${imageUrl}`;
}

function getSheetTitle(title: string) {
  return screen.getByRole('heading', { name: title });
}

describe('floor images', () => {
  test('acceptance check 1: offline after the first sync, the floor-4 image and its pins render', async () => {
    const firstLaunch = await renderApp('/');
    firstLaunch.server.network = 'offline';
    const app = await firstLaunch.restart('/map');
    await layOutMap();

    await press('Floor 4', 'radio');

    expect(app.device.floorMap.image?.uri).toBe(getStoredUri(buildFloor(4)));
    expect(listMarkerIds(app)).toEqual(['pin-mist', 'pin-toilets']);
  });

  test('the first sync stores all six without opening the map', async () => {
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
});

describe('pins', () => {
  test('stop pins and the pin of an ended exhibition are hidden', async () => {
    const app = await renderMap();

    await press('Floor 2', 'radio');

    expect(listMarkerIds(app)).toEqual(['pin-harbour', 'pin-woven']);
  });

  test('the wing filter hides the other wing', async () => {
    const app = await renderMap();
    await press('Floor 4', 'radio');

    await press(/^Wing B/, 'radio');

    expect(listMarkerIds(app)).toEqual(['pin-mist']);
  });

  test.each([
    ['Floor 4', 'pin-mist', 'Mist and Mountain', '/exhibition/mist'],
    ['Floor 1', 'pin-cafe', 'Colonnade Café', '/dine-and-shop'],
    ['Floor 1', 'pin-studio', 'Studio', '/location/pin-studio'],
    ['Floor 4', 'pin-toilets', 'Toilets', '/location/pin-toilets'],
  ])('on %s, %s is named "%s" and opens %s', async (floorName, pinId, title, expectedPathname) => {
    const app = await renderMap();
    await press(floorName, 'radio');

    await userEvent.press(screen.getByTestId(pinId));
    expect(getSheetTitle(title)).toBeVisible();
    await press('Open');

    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('a row of the list selects its pin on the plan', async () => {
    await renderMap();
    await press('Floor 4', 'radio');
    await press('Show as a list');

    await press('Toilets, Wing A, Old Courthouse');

    expect(getSheetTitle('Toilets')).toBeVisible();
  });

  test('changing floor closes the sheet', async () => {
    await renderMap('/locate?pinId=pin-mist');

    await press('Floor 1', 'radio');

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });
});

describe('camera', () => {
  test('"Zoom in" adds one zoom level', async () => {
    const { floorMap } = (await renderMap()).device;
    const initialZoom = floorMap.camera!.zoom;

    await press('Zoom in');

    expect(floorMap.camera?.zoom).toBeCloseTo(initialZoom + 1);
  });

  test('the located pin is centred above the sheet', async () => {
    const { floorMap } = (await renderMap('/locate?pinId=pin-mist')).device;

    await fireEvent(screen.getByLabelText('Mist and Mountain'), 'layout', {
      nativeEvent: { layout: { height: 200 } },
    });

    const [pinLongitude, pinLatitude] = floorMap.markers[0]!.lngLat;
    expect(floorMap.camera?.center[0]).toBe(pinLongitude);
    expect(floorMap.camera?.center[1]).toBeLessThan(pinLatitude);
  });

  test('closing the sheet does not move it', async () => {
    const { floorMap } = (await renderMap('/locate?pinId=pin-mist')).device;
    const focusedCamera = floorMap.camera;

    await press('Close');

    expect(floorMap.camera).toBe(focusedCamera);
  });
});

describe('opening on a pin', () => {
  test.each([
    ['/exhibition/mist', /^Show on map/, 'Floor 4', 'Mist and Mountain'],
    ['/event/ink-class', /^Show on map/, 'Floor 1', 'Studio'],
    ['/dine-and-shop', /Colonnade Café/, 'Floor 1', 'Colonnade Café'],
  ])('from %s selects its floor and shows its sheet', async (url, buttonName, floorName, title) => {
    await renderApp(url);

    await press(buttonName);
    await layOutMap();

    expect(screen.getByRole('radio', { name: floorName })).toBeChecked();
    expect(getSheetTitle(title)).toBeVisible();
  });

  test('an artwork’s pin is named after the artwork', async () => {
    await renderMap('/locate?pinId=pin-102');

    expect(getSheetTitle('Red Sails')).toBeVisible();
  });

  test('an app-only work’s pin is named after its room', async () => {
    await renderWithCatalog('/locate?pinId=pin-hidden', {
      mapPins: [...mapPins, buildPin({ id: 'pin-hidden', name: 'Gallery 9' })],
      artworks: artworks
        .filter(({ exclusive }) => exclusive)
        .map((artwork) => ({ ...artwork, pinId: 'pin-hidden' })),
    });
    await layOutMap();

    expect(getSheetTitle('Gallery 9')).toBeVisible();
  });
});

describe('a located tour', () => {
  test('numbers its stops', async () => {
    await renderMap('/locate?tourId=harbour-tour');

    expect(screen.getByTestId('pin-101')).toHaveTextContent('1');
  });

  test('marks the floors that hold its stops', async () => {
    await renderMap('/locate?tourId=harbour-tour');

    const markedFloors = screen.getAllByRole('radio', { name: /has stops/ });

    expect(markedFloors.map((floor) => floor.props.accessibilityLabel.split(',')[0])).toEqual([
      'Floor 2',
      'Floor 3',
    ]);
  });

  test('"Next stop" clears a wing filter that would hide it', async () => {
    const app = await renderMap('/locate?tourId=harbour-tour');
    await press(/^Wing A/, 'radio');
    await press('Stop 1, Welcome');

    await press('Next stop');

    expect(screen.getByRole('radio', { name: 'Both wings' })).toBeChecked();
    expect(listMarkerIds(app)).toEqual(['pin-102']);
  });

  test('"Locate" in the player shows the stop and keeps playing', async () => {
    const { services } = await renderApp('/exhibition/harbour');
    await press('Start tour');

    await press('Locate');
    await layOutMap();

    expect(getSheetTitle('Welcome')).toBeVisible();
    expect(services.playback.transport.store.getState().status).toBe('playing');
  });
});
