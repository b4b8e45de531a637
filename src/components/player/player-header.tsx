import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/components/navigation/go-back';
import { MAX_TITLE_SCALE } from '@/components/navigation/screen-header';
import { StopList } from '@/components/tours/stop-list';
import { TourProgressActions } from '@/components/tours/tour-progress-actions';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useTourActions } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';
import { playerStrings } from '@/i18n/player';
import type { NowPlaying } from '@/lib/playback/playback-controller';
import { spacing } from '@/theme/metrics';

export function PlayerHeader({ nowPlaying }: { nowPlaying: NowPlaying }) {
  const { tour, stops, stopIndex } = nowPlaying;
  const { playback } = useServices();
  const { finishTour } = useTourActions();
  const [isListOpen, setIsListOpen] = useState(false);
  const closeList = () => setIsListOpen(false);

  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top + spacing.sm }]}>
      <IconButton
        icon="chevron-down"
        iconSize={26}
        label={playerStrings.minimise}
        onPress={goBack}
      />
      <View style={styles.titles}>
        <Text
          variant="eyebrow"
          tone="accent"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {tour.title}
        </Text>
        <Text variant="caption" isCentered maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {playerStrings.stopPosition(stopIndex + 1, stops.length)}
        </Text>
      </View>
      <IconButton
        icon="list"
        iconSize={24}
        label={playerStrings.stopList}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <Sheet title={tour.title} onClose={closeList}>
          <StopList
            content={nowPlaying}
            onSelect={(stopId) => {
              closeList();
              playback.playStop(nowPlaying, stopId);
            }}
          />
          <TourProgressActions
            content={nowPlaying}
            onRestarted={closeList}
            onEnd={() => finishTour(tour.id)}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
});
