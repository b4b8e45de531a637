import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Transcript } from '@/components/player/transcript';
import { usePlayToggle } from '@/components/player/use-play-toggle';
import { useCardStyles } from '@/components/ui/card';
import { GoldIcon } from '@/components/ui/gold-icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCatalog } from '@/hooks/use-catalog';
import { useNowPlaying, useTourActions } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';
import { useTourContent } from '@/hooks/use-tours';
import { artworkStrings } from '@/i18n/artworks';
import { playerStrings } from '@/i18n/player';
import { formatDuration, joinDetails } from '@/lib/format/format-quantities';
import { spacing } from '@/theme/metrics';
import type { Stop, TourContent } from '@/types/catalog';

/** An artwork's recording and its transcript. Renders nothing while its tour is not on show. */
export function ArtworkStop({ stopId }: { stopId: string }) {
  const content = useTourContent(useCatalog().stopsById.get(stopId)?.tourId);
  const stop = content?.stops.find(({ id }) => id === stopId);
  const cardStyles = useCardStyles();
  const [isTranscriptOpen, setIsTranscriptOpen] = useState(false);
  if (!content || !stop) return null;

  return (
    <>
      <View style={[cardStyles.surface, styles.card]}>
        <PlayButton content={content} stop={stop} />
        {stop.transcript !== '' && (
          <IconButton
            icon={isTranscriptOpen ? 'document-text' : 'document-text-outline'}
            tone={isTranscriptOpen ? 'accent' : 'secondaryText'}
            label={isTranscriptOpen ? artworkStrings.hideTranscript : artworkStrings.showTranscript}
            onPress={() => setIsTranscriptOpen(!isTranscriptOpen)}
          />
        )}
      </View>
      {isTranscriptOpen && <Transcript text={stop.transcript} />}
    </>
  );
}

function PlayButton({ content, stop }: { content: TourContent; stop: Stop }) {
  const { icon, label, onPress } = usePlayAction(content, stop);
  const details = joinDetails(
    playerStrings.labelNumber(stop.labelNumber),
    formatDuration(stop.durationSec),
  );
  return (
    <Touchable aria-label={`${label}, ${details}`} onPress={onPress} style={styles.button}>
      <GoldIcon name={icon} />
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        <Text variant="small" tone="secondaryText">
          {details}
        </Text>
      </View>
    </Touchable>
  );
}

/** Audio plays here, so that the picture stays in view. Video needs the player's screen. */
function usePlayAction(content: TourContent, stop: Stop): ReturnType<typeof usePlayToggle> {
  const { playback } = useServices();
  const { openStop } = useTourActions();
  const playToggle = usePlayToggle();
  const isCurrentStop = useNowPlaying()?.stop.id === stop.id;

  if (stop.mediaType === 'video') {
    return {
      icon: 'videocam',
      label: artworkStrings.watch,
      onPress: () => openStop(content, stop.id),
    };
  }
  if (isCurrentStop) return playToggle;
  return {
    icon: 'play',
    label: artworkStrings.listen,
    onPress: () => playback.playStop(content, stop.id),
  };
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
