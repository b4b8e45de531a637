import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CatalogImage } from '@/components/catalog/catalog-image';
import { Badge } from '@/components/ui/badge';
import { DragTrack } from '@/components/ui/drag-track';
import { Icon } from '@/components/ui/icon';
import { buildingStrings } from '@/i18n/player';
import { getHistoricImage, type ImageSize } from '@/lib/media/media-file';
import { brandColors } from '@/theme/colors';
import { radii, shadows, sizes, spacing } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/use-theme';
import type { Stop } from '@/types/catalog';

const ADJUST_STEP = 0.25;

type Props = { stop: Stop; imageSize: ImageSize; style: StyleProp<ViewStyle> };

/** Drag or tap to move the line between the historic picture and today's. */
export function ThenAndNow({ stop, imageSize, style }: Props) {
  const [fraction, setFraction] = useState(0.5);
  const [frameWidth, setFrameWidth] = useState(0);
  const thenLabel = String(stop.timelineYear ?? buildingStrings.then);
  const dividerPosition = `${fraction * 100}%` as const;
  const description = [
    buildingStrings.comparison,
    `${thenLabel}: ${stop.historicImageDetails?.altText}`,
    `${buildingStrings.today}: ${stop.imageDetails?.altText ?? ''}`,
  ].join('. ');

  return (
    <ColorSchemeContext value="dark">
      <DragTrack
        label={description}
        fraction={fraction}
        valueText={buildingStrings.comparisonValue(Math.round(fraction * 100))}
        step={ADJUST_STEP}
        onDrag={setFraction}
        onCommit={setFraction}
        style={style}
      >
        <View
          onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
          style={[StyleSheet.absoluteFill, styles.content]}
        >
          <CatalogImage
            image={stop}
            size={imageSize}
            isDecorative
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.historicWindow, { width: dividerPosition }]}>
            <CatalogImage
              image={getHistoricImage(stop)}
              size={imageSize}
              isDecorative
              style={{ width: frameWidth, flex: 1 }}
            />
          </View>
          <View style={styles.badges}>
            <Badge label={thenLabel} />
            <Badge label={buildingStrings.today} />
          </View>
          <View style={[styles.divider, { left: dividerPosition }]}>
            <View style={styles.handle}>
              <Icon name="code" size={20} tone="onGold" />
            </View>
          </View>
        </View>
      </DragTrack>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
  historicWindow: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  badges: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.md },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: brandColors.white,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xxl,
    borderRadius: radii.pill,
    backgroundColor: brandColors.white,
    boxShadow: shadows.floating,
  },
});
