import type { LngLat, MapCamera } from '@/device/floor-map';

import {
  fitCamera,
  focusCamera,
  getFloorCorners,
  getZoomLimits,
  toLngLat,
  zoomCamera,
} from './floor-geometry';

const floor = { width: 2400, height: 1200 };
const viewport = { width: 400, height: 700, topInset: 50, bottomInset: 250 };
const VISIBLE_CENTER = { x: 200, y: 250 };
const pin = toLngLat({ x: 0.1, y: 0.9 }, floor);

/** Projects with the full Web Mercator formula, as MapLibre does, to the nearest point. */
function projectToScreen([longitude, latitude]: LngLat, { center, zoom }: MapCamera) {
  const worldSize = 512 * 2 ** zoom;
  const toMercatorY = (degrees: number) =>
    Math.asinh(Math.tan((degrees * Math.PI) / 180)) / (2 * Math.PI);
  return {
    x: Math.round(viewport.width / 2 + ((longitude - center[0]) / 360) * worldSize) + 0, // Adding 0 turns -0 into 0.
    y: Math.round(
      viewport.height / 2 - (toMercatorY(latitude) - toMercatorY(center[1])) * worldSize,
    ),
  };
}

test('the whole floor fits inside a margin, clockwise from the top left, in its own proportions', () => {
  const camera = fitCamera([], floor, viewport);

  expect(getFloorCorners(floor).map((corner) => projectToScreen(corner, camera))).toEqual([
    { x: 10, y: 155 },
    { x: 390, y: 155 },
    { x: 390, y: 345 },
    { x: 10, y: 345 },
  ]);
});

test('a focused pin is at the centre of the uncovered area', () => {
  expect(projectToScreen(pin, focusCamera(pin, 0, viewport))).toEqual(VISIBLE_CENTER);
});

test('zooming keeps the focused pin in place', () => {
  const camera = zoomCamera(focusCamera(pin, 0, viewport), 1, viewport);

  expect(projectToScreen(pin, camera)).toEqual(VISIBLE_CENTER);
});

test('zooming stops at the limit', () => {
  const camera = zoomCamera(fitCamera([], floor, viewport), 10, viewport);

  expect(camera.zoom).toBe(getZoomLimits(viewport).maxZoom);
});
