import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { CatalogImage } from '@/components/catalog/catalog-image';
import { GlassSurface } from '@/components/ui/glass-surface';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMiniPlayerOffset } from '@/hooks/use-bottom-inset';
import { useNowPlaying, usePlaybackPosition, usePlaybackStatus } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';
import { playerStrings } from '@/i18n/player';
import { joinDetails } from '@/lib/format/format-quantities';
import { radii, sizes, spacing } from '@/theme/metrics';

import { usePlayToggle } from './use-play-toggle';

// The bar has a fixed height, which screens leave clear. The full player scales without a limit.
const MAX_TEXT_SCALE = 1.3;

/** Shows while a stop is selected. */
export function MiniPlayer() {
  const { playback } = useServices();
  const nowPlaying = useNowPlaying();
  const hasFailed = usePlaybackStatus() === 'failed';
  const playToggle = usePlayToggle();
  const bottom = useMiniPlayerOffset();
  if (!nowPlaying) return null;

  const { tour, stops, stop, stopIndex } = nowPlaying;
  const details = hasFailed
    ? playerStrings.failedBriefly
    : joinDetails(playerStrings.stopPosition(stopIndex + 1, stops.length), tour.title);
  return (
    <GlassSurface borderRadius={radii.lg} style={[styles.bar, { bottom }]}>
      <Touchable
        aria-label={playerStrings.open(stop.title, details)}
        onPress={() => router.navigate('/player')}
        style={styles.summary}
      >
        <CatalogImage image={stop} size="thumbnail" isDecorative style={styles.image} />
        <View style={styles.texts}>
          <Text variant="smallLabel" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {stop.title}
          </Text>
          <Text
            variant="caption"
            tone={hasFailed ? 'error' : 'secondaryText'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {details}
          </Text>
        </View>
      </Touchable>
      <IconButton {...playToggle} iconSize={24} />
      <IconButton
        icon="close"
        tone="secondaryText"
        label={playerStrings.close}
        onPress={() => playback.closePlayer()}
      />
      <View style={styles.progress}>
        <PositionBar durationSec={stop.durationSec} />
      </View>
    </GlassSurface>
  );
}

function PositionBar({ durationSec }: { durationSec: number }) {
  return <ProgressBar fraction={usePlaybackPosition() / durationSec} height={2} />;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.miniPlayer,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.sm },
  texts: { flex: 1 },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
