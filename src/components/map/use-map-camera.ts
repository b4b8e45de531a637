import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { FloorMapHandle, MapCamera } from '@/device/floor-map';
import {
  fitCamera,
  focusCamera,
  getCenterBounds,
  getZoomLimits,
  toLngLat,
  type Viewport,
  zoomCamera,
} from '@/lib/map/floor-geometry';
import { motion } from '@/theme/metrics';
import type { MapFloor, MapPin, Wing } from '@/types/catalog';

type Options = {
  floor: MapFloor;
  wing: Wing | null;
  visiblePins: MapPin[];
  selectedPin: MapPin | undefined;
  viewport: Viewport;
};

/**
 * Frames the floor or wing when it changes, and the selected pin above its sheet. Closing the sheet
 * leaves the camera where it is.
 */
export function useMapCamera({ floor, wing, visiblePins, selectedPin, viewport }: Options) {
  const mapRef = useRef<FloorMapHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const durationMs = useReducedMotion() ? 0 : motion.fadeMs;
  const overviewCamera = fitCamera(wing ? visiblePins : [], floor, viewport);
  const cameraRef = useRef(overviewCamera);

  function moveCamera(camera: MapCamera): void {
    if (!isReady) return;
    cameraRef.current = camera;
    mapRef.current?.moveCamera(camera, durationMs);
  }

  const frameOverview = useEffectEvent(() => {
    if (!selectedPin) moveCamera(overviewCamera);
  });
  const frameSelectedPin = useEffectEvent(() => {
    if (!selectedPin) return;
    moveCamera(focusCamera(toLngLat(selectedPin, floor), cameraRef.current.zoom, viewport));
  });
  const { width, height, topInset, bottomInset } = viewport;
  useEffect(() => frameOverview(), [isReady, floor.level, wing, width, height]);
  useEffect(
    () => frameSelectedPin(),
    [isReady, selectedPin?.id, width, height, topInset, bottomInset],
  );

  return {
    mapProps: {
      ...getZoomLimits(viewport),
      ref: mapRef,
      centerBounds: getCenterBounds(floor),
      initialCamera: overviewCamera,
      onReady: () => setIsReady(true),
      onCameraChange(camera: MapCamera) {
        cameraRef.current = camera;
      },
    },
    zoomBy: (zoomDelta: number) => moveCamera(zoomCamera(cameraRef.current, zoomDelta, viewport)),
  };
}
