/**
 * Lays a floor image on MapLibre's globe, centred on 0°, 0°. There, Web Mercator is linear in both
 * axes, and the corners survive iOS's rounding to 32-bit floats.
 */
import type { Bounds, FloorImage, LngLat, MapCamera } from '@/device/floor-map';
import { clamp } from '@/lib/math/clamp';
import type { MapFloor } from '@/types/catalog';

const FLOOR_WIDTH_DEGREES = 0.1;
const POINTS_PER_DEGREE_AT_ZOOM_0 = 512 / 360;
/** How far past an edge the centre may move, as a fraction of the floor's size. */
const PAN_MARGIN = 0.25;
/** The space around the whole floor, as a fraction of its size. */
const OVERVIEW_MARGIN = 0.025;
/** The space around a group of pins, as a fraction of the floor's size. */
const PIN_GROUP_MARGIN = 0.1;
// Zoom levels, relative to the one at which the floor is as wide as the viewport.
const ZOOM_OFFSETS = { min: -1, focused: 0.8, max: 2.5 };
const FLOOR_EXTENT = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];

type FloorSize = Pick<MapFloor, 'width' | 'height'>;
/** Fractions of the floor image, from its top left corner. */
type FloorPoint = { x: number; y: number };

/** The map's size in points, and the heights that other views cover at its top and bottom. */
export type Viewport = { width: number; height: number; topInset: number; bottomInset: number };

export function toLngLat({ x, y }: FloorPoint, floor: FloorSize): LngLat {
  const heightDegrees = (FLOOR_WIDTH_DEGREES * floor.height) / floor.width;
  return [(x - 0.5) * FLOOR_WIDTH_DEGREES, (0.5 - y) * heightDegrees];
}

export function getFloorCorners(floor: FloorSize): FloorImage['corners'] {
  return [
    toLngLat({ x: 0, y: 0 }, floor),
    toLngLat({ x: 1, y: 0 }, floor),
    toLngLat({ x: 1, y: 1 }, floor),
    toLngLat({ x: 0, y: 1 }, floor),
  ];
}

export function getCenterBounds(floor: FloorSize): Bounds {
  return getBounds(FLOOR_EXTENT, PAN_MARGIN, floor);
}

export function getZoomLimits(viewport: Viewport): { minZoom: number; maxZoom: number } {
  const zoom = getFullWidthZoom(viewport);
  return { minZoom: zoom + ZOOM_OFFSETS.min, maxZoom: zoom + ZOOM_OFFSETS.max };
}

/** Returns the camera that shows all of `points`, or the whole floor if there are none. */
export function fitCamera(points: FloorPoint[], floor: FloorSize, viewport: Viewport): MapCamera {
  const [west, south, east, north] =
    points.length > 0
      ? getBounds(points, PIN_GROUP_MARGIN, floor)
      : getBounds(FLOOR_EXTENT, OVERVIEW_MARGIN, floor);
  const zoom = Math.min(
    getZoomToFit(east - west, viewport.width),
    getZoomToFit(north - south, getVisibleHeight(viewport)),
    getFocusedZoom(viewport),
  );
  return centerCamera([(west + east) / 2, (south + north) / 2], zoom, viewport);
}

/** Centres `target` in the uncovered area. It zooms in from `currentZoom`, and never out. */
export function focusCamera(target: LngLat, currentZoom: number, viewport: Viewport): MapCamera {
  return centerCamera(target, Math.max(currentZoom, getFocusedZoom(viewport)), viewport);
}

/** Zooms around the centre of the uncovered area. */
export function zoomCamera(camera: MapCamera, zoomDelta: number, viewport: Viewport): MapCamera {
  const [longitude, latitude] = camera.center;
  const target: LngLat = [longitude, latitude + getInsetOffsetDegrees(camera.zoom, viewport)];
  return centerCamera(target, camera.zoom + zoomDelta, viewport);
}

function getVisibleHeight({ height, topInset, bottomInset }: Viewport): number {
  return Math.max(height - topInset - bottomInset, 1);
}

function centerCamera(target: LngLat, requestedZoom: number, viewport: Viewport): MapCamera {
  const { minZoom, maxZoom } = getZoomLimits(viewport);
  const zoom = clamp(requestedZoom, minZoom, maxZoom);
  return { center: [target[0], target[1] - getInsetOffsetDegrees(zoom, viewport)], zoom };
}

/** Returns how far north of the viewport's centre the centre of the uncovered area lies. */
function getInsetOffsetDegrees(zoom: number, { topInset, bottomInset }: Viewport): number {
  return (bottomInset - topInset) / 2 / (POINTS_PER_DEGREE_AT_ZOOM_0 * 2 ** zoom);
}

function getBounds(points: FloorPoint[], margin: number, floor: FloorSize): Bounds {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const southWest = { x: Math.min(...xValues) - margin, y: Math.max(...yValues) + margin };
  const northEast = { x: Math.max(...xValues) + margin, y: Math.min(...yValues) - margin };
  return [...toLngLat(southWest, floor), ...toLngLat(northEast, floor)];
}

function getFocusedZoom(viewport: Viewport): number {
  return getFullWidthZoom(viewport) + ZOOM_OFFSETS.focused;
}

function getFullWidthZoom(viewport: Viewport): number {
  return getZoomToFit(FLOOR_WIDTH_DEGREES, viewport.width);
}

function getZoomToFit(spanDegrees: number, lengthPoints: number): number {
  return Math.log2(lengthPoints / spanDegrees / POINTS_PER_DEGREE_AT_ZOOM_0);
}
