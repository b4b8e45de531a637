import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Timeline } from '@/components/building-history/timeline';
import { describeFloorAndWing } from '@/components/listings/listing-text';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { usePinLocation } from '@/hooks/use-pin-location';
import { playerStrings } from '@/i18n/player';
import { joinDetails } from '@/lib/format/format-quantities';
import type { NowPlaying } from '@/lib/playback/playback-controller';
import { spacing } from '@/theme/metrics';

import { NextStopCard } from './next-stop-card';
import { PlaybackNotices } from './playback-notices';
import { PlayerOptions } from './player-options';
import { Scrubber } from './scrubber';
import { StopVisual } from './stop-visual';
import { Transcript } from './transcript';
import { TransportControls } from './transport-controls';

export function AdultPlayer({ nowPlaying }: { nowPlaying: NowPlaying }) {
  const { stop } = nowPlaying;
  const location = useStopLocation(nowPlaying);
  return (
    <>
      <StopVisual key={stop.id} stop={stop} />
      <Timeline nowPlaying={nowPlaying} />
      <PlaybackNotices stop={stop} />
      <View>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <Text role="heading" variant="title">
              {stop.title}
            </Text>
            <Text variant="small" tone="secondaryText">
              {joinDetails(playerStrings.labelNumber(stop.labelNumber), location)}
            </Text>
          </View>
          {stop.artworkId && (
            <IconButton
              icon="information-circle-outline"
              iconSize={26}
              label={playerStrings.aboutArtwork}
              onPress={() => router.push(`/artwork/${stop.artworkId}`)}
            />
          )}
        </View>
        <Scrubber durationSec={stop.durationSec} />
        <TransportControls nowPlaying={nowPlaying} />
      </View>
      <PlayerOptions stop={stop} />
      <NextStopCard nowPlaying={nowPlaying} />
      <Transcript text={stop.transcript} />
    </>
  );
}

/** On the building history tour, the location also names the building. */
function useStopLocation({ tour, stop }: NowPlaying): string | undefined {
  const { museum, pinsById } = useCatalog();
  const pin = pinsById.get(stop.pinId ?? '');
  const location = usePinLocation(stop.pinId);
  return pin && tour.category === 'building' ? describeFloorAndWing(pin, museum) : location;
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  titles: { flex: 1, gap: spacing.xxs },
});
