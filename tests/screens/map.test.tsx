import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildCatalog } from '../fixtures/catalog';
import { buildFloor, buildPin } from '../fixtures/records';
import { layOutMap, listMarkerIds, renderMap } from '../support/map';
import { press, renderApp } from '../support/render-app';
import { renderWithCatalog } from '../support/render-with-catalog';

const { mapPins, artworks } = buildCatalog();

function getSheetTitle(title: string) {
  return screen.getByRole('heading', { name: title });
}

test('a floor shows its name', async () => {
  await renderWithCatalog('/map', { mapFloors: [{ ...buildFloor(1), name: 'Entrance' }] });

  expect(screen.getByText('Entrance')).toBeVisible();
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
      'Floor\u00a02',
      'Floor\u00a03',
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
