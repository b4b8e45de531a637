/** Runs MapLibre's own JavaScript, and checks what reaches its native views and modules. */
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, TurboModuleRegistry, View } from 'react-native';

import type { FloorMapHandle, FloorMapProps } from '../floor-map';

const nativeModule = {
  getConstants: () => ({}),
  setStop: jest.fn(),
  setLogLevel: jest.fn(),
  onLog: () => ({ remove: jest.fn() }),
};
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name.startsWith('MLRN') ? nativeModule : getEnforcing(name)));
// The test renderer creates no native views, so it has no handles for them.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
// MapLibre looks up its native modules on import, so it must load after the mocks above.
const { nativeFloorMap } = jest.requireActual<typeof import('./floor-map')>('./floor-map');

const MARKER_VIEW_NAME = Platform.OS === 'ios' ? 'MLRNPointAnnotation' : 'MLRNMarkerView';

function findNativeView(name: string) {
  return screen.container.queryAll(({ type }) => type === name)[0]!;
}

async function renderMap() {
  const props = {
    ref: createRef<FloorMapHandle>(),
    image: {
      id: 'floor-1',
      uri: 'file:///media/1.png',
      corners: [
        [-1, 1],
        [1, 1],
        [1, -1],
        [-1, -1],
      ],
    },
    markers: [{ id: 'cafe', lngLat: [0.01, 0.02], content: <View />, onPress: jest.fn() }],
    backgroundColor: '#0c0a09',
    initialCamera: { center: [0, 0], zoom: 11 },
    minZoom: 10,
    maxZoom: 14,
    centerBounds: [-2, -2, 2, 2],
    onReady: jest.fn(),
    onCameraChange: jest.fn(),
  } satisfies FloorMapProps;
  await render(<nativeFloorMap.View {...props} />);
  await fireEvent(screen.getByTestId('floor-map-view'), 'layout');
  return props;
}

test('the style requests nothing from the network', async () => {
  await renderMap();

  expect(JSON.parse(screen.getByTestId('floor-map').props.mapStyle)).toEqual({
    version: 8,
    sources: {},
    layers: [{ id: 'background', type: 'background' }],
  });
});

test('draws the image file as a raster layer', async () => {
  const { image } = await renderMap();

  expect(findNativeView('MLRNImageSource').props).toMatchObject({
    id: image.id,
    url: image.uri,
    coordinates: image.corners,
  });
  expect(screen.getByTestId('mlrn-raster-layer')).toHaveProp('source', image.id);
});

test('a new image ID creates a new source', async () => {
  const props = await renderMap();

  await screen.rerender(
    <nativeFloorMap.View {...props} image={{ ...props.image, id: 'floor-2' }} />,
  );

  expect(findNativeView('MLRNImageSource').props.id).toBe('floor-2');
});

test('passes the camera’s limits', async () => {
  await renderMap();

  expect(findNativeView('MLRNCamera').props).toMatchObject({
    initialViewState: { center: [0, 0], zoom: 11 },
    minZoom: 10,
    maxZoom: 14,
    maxBounds: [-2, -2, 2, 2],
  });
});

test('is ready once the style has loaded', async () => {
  const { onReady } = await renderMap();

  await fireEvent(screen.getByTestId('floor-map'), 'didFinishLoadingStyle');

  expect(onReady).toHaveBeenCalled();
});

test('moveCamera sends an eased camera stop', async () => {
  const { ref } = await renderMap();

  ref.current?.moveCamera({ center: [0.01, 0.02], zoom: 12 }, 260);

  expect(nativeModule.setStop).toHaveBeenCalledWith(1, {
    center: [0.01, 0.02],
    zoom: 12,
    duration: 260,
    easing: 'ease',
  });
});

test('reports the camera after a gesture', async () => {
  const { onCameraChange } = await renderMap();

  await fireEvent(screen.getByTestId('floor-map'), 'regionDidChange', {
    nativeEvent: { center: [0.03, 0], zoom: 13, bearing: 0 },
  });

  expect(onCameraChange).toHaveBeenCalledWith({ center: [0.03, 0], zoom: 13 });
});

test('a marker stands on its coordinates', async () => {
  await renderMap();

  expect(findNativeView(MARKER_VIEW_NAME).props).toMatchObject({
    lngLat: [0.01, 0.02],
    anchor: { x: 0.5, y: 1 },
  });
});

test('reports a press on a marker', async () => {
  const { markers } = await renderMap();

  findNativeView(MARKER_VIEW_NAME).props.onPress({ nativeEvent: { id: 'cafe' } });

  expect(markers[0]?.onPress).toHaveBeenCalled();
});
