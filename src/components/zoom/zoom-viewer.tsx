import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { ModalLayer } from '@/components/ui/modal-layer';
import { useMediaUri } from '@/hooks/use-media-uri';
import { commonStrings } from '@/i18n/common';
import { fitSize } from '@/lib/artworks/zoom-transform';
import { getImageFile } from '@/lib/media/media-file';
import { brandColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/use-theme';
import type { ImageDetails, ImageFields } from '@/types/catalog';

import { useZoom } from './use-zoom';
import { ZoomButtons } from './zoom-buttons';

const BUTTON_ZOOM_FACTOR = 1.75;

export type ZoomPicture = { record: ImageFields & { title: string }; imageDetails: ImageDetails };

type Props = ZoomPicture & { onClose(): void };

/** The picture on the whole screen, above the mini player. Mount it to open it. */
export function ZoomViewer({ record, imageDetails, onClose }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const viewport = useWindowDimensions();
  const size = fitSize(imageDetails, viewport);
  const { gesture, imageStyle, zoomBy } = useZoom(size, viewport);
  const uri = useMediaUri(getImageFile(record, 'full'));
  const thumbnailUri = useMediaUri(getImageFile(record, 'thumbnail'));

  return (
    <ModalLayer label={record.title} onClose={onClose} style={styles.dialog}>
      <ColorSchemeContext value="dark">
        <StatusBar style="light" />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.View style={imageStyle}>
              <Image
                accessible
                accessibilityLabel={imageDetails.altText || record.title}
                source={uri}
                placeholder={thumbnailUri}
                placeholderContentFit="cover"
                // By default the picture is decoded at its unzoomed size.
                allowDownscaling={false}
                style={size}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.controls, { top: top + spacing.sm }]}>
          <IconButton icon="close" label={commonStrings.close} variant="glass" onPress={onClose} />
        </View>
        <ZoomButtons
          onZoomIn={() => zoomBy(BUTTON_ZOOM_FACTOR)}
          onZoomOut={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
          style={[styles.controls, { bottom: bottom + spacing.lg }]}
        />
      </ColorSchemeContext>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: { overflow: 'hidden', backgroundColor: brandColors.black },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  controls: { position: 'absolute', right: spacing.gutter },
});
