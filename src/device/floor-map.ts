import type { ComponentType, ReactElement, Ref } from 'react';

export type LngLat = [longitude: number, latitude: number];
export type Bounds = [west: number, south: number, east: number, north: number];
export type MapCamera = { center: LngLat; zoom: number };

export type FloorImage = {
  /** Changes with `uri`, because MapLibre keeps a source's old image if the new one fails. */
  id: string;
  uri: string;
  /** Clockwise from the top left. */
  corners: [LngLat, LngLat, LngLat, LngLat];
};

export type MapMarker = {
  id: string;
  lngLat: LngLat;
  /** Has a fixed size, and is anchored at the middle of its bottom edge. */
  content: ReactElement;
  onPress(): void;
};

export type FloorMapHandle = { moveCamera(camera: MapCamera, durationMs: number): void };

export type FloorMapProps = {
  ref: Ref<FloorMapHandle>;
  image: FloorImage;
  markers: MapMarker[];
  backgroundColor: string;
  initialCamera: MapCamera;
  minZoom: number;
  maxZoom: number;
  /** Limits the camera's centre. */
  centerBounds: Bounds;
  /** `moveCamera` may be called only after this. */
  onReady(): void;
  /** Called at the end of each gesture and animation. */
  onCameraChange(camera: MapCamera): void;
};

/** Draws one image with markers, handles pinch and pan, and requests no tiles. */
export interface FloorMap {
  View: ComponentType<FloorMapProps>;
}
