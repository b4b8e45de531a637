import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Timeline } from '@/components/building-history/timeline';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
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
  const location = usePinLocation(stop.pinId);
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

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  titles: { flex: 1, gap: spacing.xxs },
});
