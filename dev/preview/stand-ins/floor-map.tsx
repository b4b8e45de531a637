import 'maplibre-gl/dist/maplibre-gl.css';

import { LngLat, Map as GlMap, Marker, setWorkerUrl } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import type { FloorImage, FloorMap, FloorMapProps, MapMarker } from '@/device/floor-map';
import { clamp } from '@/lib/math/clamp';

const BACKGROUND_LAYER_ID = 'background';

setWorkerUrl('/generated/maplibre-gl-worker.mjs');

function PreviewFloorMapView({ ref, image, markers, backgroundColor, ...props }: FloorMapProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap | null>(null);
  // maplibre-gl's own maxBounds limits the whole viewport, and the native one only its centre.
  const limitsRef = useRef(props);
  useEffect(() => {
    limitsRef.current = props;
  });
  useImperativeHandle(ref, () => ({
    moveCamera: (camera, durationMs) => map?.easeTo({ ...camera, duration: durationMs }),
  }));

  const createMap = useEffectEvent((container: HTMLElement) => {
    const newMap = new GlMap({
      container,
      ...props.initialCamera,
      style: { version: 8, sources: {}, layers: [] },
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      keyboard: false,
      transformConstrain({ lng, lat }, zoom) {
        const { centerBounds, minZoom, maxZoom } = limitsRef.current;
        const [west, south, east, north] = centerBounds;
        return {
          center: new LngLat(clamp(lng, west, east), clamp(lat, south, north)),
          zoom: clamp(zoom, minZoom, maxZoom),
        };
      },
    });
    newMap.touchZoomRotate.disableRotation();
    newMap.getCanvas().removeAttribute('tabindex');
    newMap.on('moveend', () =>
      props.onCameraChange({ center: newMap.getCenter().toArray(), zoom: newMap.getZoom() }),
    );
    newMap.once('style.load', () => {
      newMap.addLayer({ id: BACKGROUND_LAYER_ID, type: 'background' });
      setMap(newMap);
      props.onReady();
    });
    return newMap;
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = createMap(containerRef.current);
    return () => newMap.remove();
  }, []);
  useEffect(() => {
    map?.setPaintProperty(BACKGROUND_LAYER_ID, 'background-color', backgroundColor);
  }, [map, backgroundColor]);
  const showCurrentImage = useEffectEvent((loadedMap: GlMap) => showImage(loadedMap, image));
  useEffect(() => {
    if (map) showCurrentImage(map);
  }, [map, image.id]);

  return (
    <div ref={containerRef} style={{ flex: 1 }}>
      {map && markers.map((marker) => <PreviewMarker key={marker.id} map={map} {...marker} />)}
    </div>
  );
}

function showImage(map: GlMap, { id, uri, corners }: FloorImage): void {
  for (const layerId of map.getLayersOrder().filter((other) => other !== BACKGROUND_LAYER_ID)) {
    map.removeLayer(layerId).removeSource(layerId);
  }
  map.addSource(id, { type: 'image', url: uri, coordinates: corners });
  map.addLayer({ id, source: id, type: 'raster', paint: { 'raster-fade-duration': 0 } });
}

function PreviewMarker({ map, id, lngLat, content, onPress }: MapMarker & { map: GlMap }) {
  const [element] = useState(() => document.createElement('div'));
  const [longitude, latitude] = lngLat;
  useEffect(() => {
    const marker = new Marker({ element, anchor: 'bottom' }).setLngLat([longitude, latitude]);
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, element, longitude, latitude]);

  return createPortal(
    <div data-testid={id} onClick={onPress} style={{ cursor: 'pointer' }}>
      {content}
    </div>,
    element,
  );
}

export const previewFloorMap: FloorMap = { View: PreviewFloorMapView };
