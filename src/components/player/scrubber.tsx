import { useState } from 'react';
import { View } from 'react-native';

import { DragTrack } from '@/components/ui/drag-track';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { usePlaybackPosition, usePlaybackStatus } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';
import { playerStrings } from '@/i18n/player';
import { formatDuration } from '@/lib/format/format-quantities';
import { SKIP_INTERVAL_SEC } from '@/lib/playback/playback-controller';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

const THUMB_SIZE = 16;

export function Scrubber({ durationSec }: { durationSec: number }) {
  const styles = useStyles();
  const { transport } = useServices().playback;
  const isLoading = usePlaybackStatus() === 'loading';
  const playedFraction = Math.min(usePlaybackPosition() / durationSec, 1);
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const fraction = draggedFraction ?? playedFraction;
  const elapsedSec = Math.round(fraction * durationSec);

  return (
    <View>
      <DragTrack
        label={playerStrings.position}
        fraction={fraction}
        valueText={playerStrings.positionValue(
          formatDuration(elapsedSec),
          formatDuration(durationSec),
        )}
        step={SKIP_INTERVAL_SEC / durationSec}
        onDrag={setDraggedFraction}
        onCommit={(newFraction) => {
          transport.seekTo(newFraction * durationSec);
          setDraggedFraction(null);
        }}
        style={styles.track}
      >
        <ProgressBar fraction={fraction} />
        <View
          style={[styles.thumb, { left: `${fraction * 100}%`, marginLeft: -THUMB_SIZE * fraction }]}
        />
      </DragTrack>
      <View style={styles.times}>
        <Text variant="caption" tone="secondaryText" aria-hidden>
          {formatDuration(elapsedSec)}
        </Text>
        {isLoading && (
          <Text variant="caption" tone="accent">
            {playerStrings.buffering}
          </Text>
        )}
        <Text variant="caption" tone="secondaryText" aria-hidden>
          −{formatDuration(durationSec - elapsedSec)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: sizes.touchTarget, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
}));
