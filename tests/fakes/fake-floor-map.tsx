import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { FloorImage, FloorMap, FloorMapProps, MapCamera, MapMarker } from '@/device/floor-map';

/** Records what a map would show. A marker's test ID is its `id`. */
export class FakeFloorMap implements FloorMap {
  image: FloorImage | null = null;
  markers: MapMarker[] = [];
  camera: MapCamera | null = null;

  readonly View = (props: FloorMapProps) => (
    <FakeFloorMapView {...props} onChange={(changes) => Object.assign(this, changes)} />
  );
}

type Props = FloorMapProps & { onChange(changes: Partial<FakeFloorMap>): void };

function FakeFloorMapView({ ref, image, markers, onReady, onCameraChange, onChange }: Props) {
  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      onChange({ camera });
      onCameraChange(camera);
    },
  }));
  useEffect(() => void onChange({ image, markers }));
  useEffect(onReady, [onReady]);

  return (
    <View>
      {markers.map(({ id, content, onPress }) => (
        <Pressable key={id} testID={id} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
