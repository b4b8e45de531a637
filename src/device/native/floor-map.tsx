import {
  Camera,
  type CameraRef,
  ImageSource,
  Layer,
  Map,
  type MapProps,
  Marker,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useRef, useState } from 'react';

import type { FloorMap, FloorMapProps } from '../floor-map';

const BACKGROUND_LAYER_ID = 'background';

// A changed style reloads the map, so the Layer with the same ID sets the background's colour.
const MAP_STYLE: MapProps['mapStyle'] = {
  version: 8,
  sources: {},
  layers: [{ id: BACKGROUND_LAYER_ID, type: 'background' }],
};

function NativeFloorMapView({ ref, image, markers, ...props }: FloorMapProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [initialCamera] = useState(props.initialCamera);
  useImperativeHandle(ref, () => ({
    moveCamera: (camera, durationMs) =>
      cameraRef.current?.easeTo({ ...camera, duration: durationMs }),
  }));

  return (
    <Map
      testID="floor-map"
      mapStyle={MAP_STYLE}
      // A surface view ignores the opacity of the screen's fade transition.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attribution={false}
      onDidFinishLoadingStyle={props.onReady}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        props.onCameraChange({ center, zoom })
      }
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialCamera}
        minZoom={props.minZoom}
        maxZoom={props.maxZoom}
        maxBounds={props.centerBounds}
      />
      <Layer
        id={BACKGROUND_LAYER_ID}
        type="background"
        paint={{ 'background-color': props.backgroundColor }}
      />
      <ImageSource key={image.id} id={image.id} url={image.uri} coordinates={image.corners}>
        <Layer id={`${image.id}-layer`} type="raster" />
      </ImageSource>
      {markers.map(({ id, lngLat, content, onPress }) => (
        <Marker key={id} id={id} lngLat={lngLat} anchor="bottom" onPress={onPress}>
          {content}
        </Marker>
      ))}
    </Map>
  );
}

export const nativeFloorMap: FloorMap = { View: NativeFloorMapView };
