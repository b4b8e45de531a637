import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThenAndNow } from '@/components/building-history/then-and-now';
import { CatalogImage } from '@/components/catalog/catalog-image';
import { CoverImage } from '@/components/catalog/cover-image';
import { GoldIcon } from '@/components/ui/gold-icon';
import { Icon } from '@/components/ui/icon';
import { ZoomTarget } from '@/components/zoom/zoom-target';
import { usePlaybackStatus } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';
import type { ImageSize } from '@/lib/media/media-file';
import { colorsByScheme } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/use-theme';
import type { Stop } from '@/types/catalog';

type Props = { stop: Stop; frameAspectRatio?: number };

/** The stop's video, its then-and-now comparison, or its uncropped picture. Key it by stop. */
export function StopVisual({ stop, frameAspectRatio = 4 / 3 }: Props) {
  const { Surface } = useServices().device.videoPlayer;
  const imageSize = useImageSize();

  if (stop.mediaType === 'video') {
    return (
      <View style={[styles.picture, styles.video]}>
        <CatalogImage image={stop} size={imageSize} style={StyleSheet.absoluteFill} />
        <Surface style={StyleSheet.absoluteFill} />
      </View>
    );
  }
  if (stop.historicImageUrl) {
    return (
      <ThenAndNow
        stop={stop}
        imageSize={imageSize}
        style={[styles.picture, { aspectRatio: frameAspectRatio }]}
      />
    );
  }

  // The frame keeps one height, so that the controls stay in position from stop to stop.
  const details = stop.imageDetails;
  if (!details) {
    return (
      <View style={[styles.frame, styles.picture, { aspectRatio: frameAspectRatio }]}>
        <CoverImage image={stop} />
        <GoldIcon name="headset" size={96} />
      </View>
    );
  }
  const aspectRatio = details.width / details.height;
  const width = `${Math.min(1, aspectRatio / frameAspectRatio) * 100}%` as const;
  return (
    <View style={[styles.frame, { aspectRatio: frameAspectRatio }]}>
      <ZoomTarget
        record={stop}
        imageDetails={details}
        style={[styles.picture, { width, aspectRatio }]}
      >
        <CatalogImage image={stop} size={imageSize} isDecorative style={StyleSheet.absoluteFill} />
        <ColorSchemeContext value="dark">
          <View style={styles.zoomHint}>
            <Icon name="expand-outline" size={16} />
          </View>
        </ColorSchemeContext>
      </ZoomTarget>
    </View>
  );
}

/** On weak Wi-Fi the full picture would delay the sound, so it waits until that has started. */
function useImageSize(): ImageSize {
  const isLoading = usePlaybackStatus() === 'loading';
  const [hasLoaded, setHasLoaded] = useState(!isLoading);
  if (!isLoading && !hasLoaded) setHasLoaded(true);
  return hasLoaded ? 'full' : 'thumbnail';
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  picture: { borderRadius: radii.lg, overflow: 'hidden', boxShadow: shadows.floating },
  zoomHint: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colorsByScheme.dark.glass,
  },
  video: { aspectRatio: 16 / 9 },
});
