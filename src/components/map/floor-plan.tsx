import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZoomButtons } from '@/components/zoom/zoom-buttons';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useServices } from '@/hooks/use-services';
import { commonStrings } from '@/i18n/common';
import { mapStrings } from '@/i18n/map';
import { getFloorCorners, toLngLat } from '@/lib/map/floor-geometry';
import { isFacility, listDistinctPinFeatures, type MapFeature } from '@/lib/map/map-features';
import { sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { FeatureShortcuts } from './feature-shortcuts';
import { PinMarker } from './pin-marker';
import { PinSheet } from './pin-sheet';
import { PlanStatus } from './plan-status';
import type { FloorImageState } from './use-floor-image';
import { useMapCamera } from './use-map-camera';
import type { MapSelection } from './use-map-selection';
import { WingFilter } from './wing-filter';

const CHIP_ROW_HEIGHT = sizes.touchTarget + spacing.sm;
/** The least height of plan that the sheet leaves uncovered. It fits both zoom buttons. */
const MIN_VISIBLE_HEIGHT = 2 * CHIP_ROW_HEIGHT;
/** With less than this above the sheet, the wing filter gives its space to the plan. */
const MIN_HEIGHT_WITH_WING_FILTER = 250;

type Props = {
  image: FloorImageState;
  size: { width: number; height: number };
  selection: MapSelection;
  nextStopFeature: MapFeature | undefined;
};

export function FloorPlan({ image, size, selection, nextStopFeature }: Props) {
  const { floor } = image;
  const { wing, visibleFeatures, selectedFeature, selectFeature } = selection;
  const { floorMap } = useServices().device;
  const { colors } = useTheme();
  const barsHeight = useBottomInset();
  const [sheetHeight, setSheetHeight] = useState(0);

  const bottomInset = selectedFeature ? sheetHeight : barsHeight + CHIP_ROW_HEIGHT;
  const hasWingFilter =
    !selectedFeature || size.height - sheetHeight >= MIN_HEIGHT_WITH_WING_FILTER;
  const { mapProps, zoomBy } = useMapCamera({
    floor,
    wing,
    visiblePins: visibleFeatures.map(({ pin }) => pin),
    selectedPin: selectedFeature?.pin,
    viewport: { ...size, topInset: hasWingFilter ? CHIP_ROW_HEIGHT : 0, bottomInset },
  });
  const markers = listDistinctPinFeatures(visibleFeatures, selectedFeature).map((feature) => ({
    id: feature.pin.id,
    lngLat: toLngLat(feature.pin, floor),
    content: <PinMarker feature={feature} isSelected={feature === selectedFeature} />,
    onPress: () => selectFeature(feature),
  }));

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={mapStrings.planLabel(commonStrings.floor(floor.level))}
        style={styles.map}
      >
        <floorMap.View
          {...mapProps}
          image={{ id: image.id, uri: image.uri, corners: getFloorCorners(floor) }}
          markers={markers}
          backgroundColor={colors.background}
        />
      </View>
      <LinearGradient
        colors={[colors.background, colors.clearBackground]}
        style={[styles.topFade, { height: hasWingFilter ? CHIP_ROW_HEIGHT : spacing.lg }]}
      />
      {hasWingFilter && (
        <View style={[styles.overlay, styles.top]}>
          <WingFilter wing={wing} onSelect={selection.selectWing} />
        </View>
      )}
      <View style={[styles.overlay, { bottom: selectedFeature ? sheetHeight : barsHeight }]}>
        <View style={styles.controls}>
          {!selectedFeature && <PlanStatus isStored={image.isStored} />}
          <ZoomButtons
            onZoomIn={() => zoomBy(1)}
            onZoomOut={() => zoomBy(-1)}
            style={styles.zoomButtons}
          />
        </View>
        {!selectedFeature && (
          <FeatureShortcuts
            key={`${floor.level}-${wing}`}
            features={visibleFeatures.filter((feature) => !isFacility(feature))}
            onSelect={selectFeature}
          />
        )}
      </View>
      {selectedFeature && (
        <PinSheet
          feature={selectedFeature}
          maxHeight={size.height - MIN_VISIBLE_HEIGHT}
          onNextStop={nextStopFeature && (() => selectFeature(nextStopFeature))}
          onHeightChange={setSheetHeight}
          onClose={selection.clearSelection}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  top: { top: 0 },
  topFade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  zoomButtons: { marginLeft: 'auto' },
});
