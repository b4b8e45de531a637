import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KidsPlayer } from '@/components/kids/kids-player';
import { ScrollScreen } from '@/components/navigation/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useNowPlaying } from '@/hooks/use-playback';
import { playerStrings } from '@/i18n/player';
import { spacing } from '@/theme/metrics';

import { AdultPlayer } from './adult-player';
import { PlayerBackdrop } from './player-backdrop';
import { PlayerHeader } from './player-header';

export function PlayerScreen() {
  const nowPlaying = useNowPlaying();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const scrollRef = useScrollReset(nowPlaying?.stop.id);

  if (!nowPlaying) {
    const { action, ...texts } = playerStrings.empty;
    return (
      <ScrollScreen>
        <EmptyState
          icon="headset-outline"
          {...texts}
          action={{ label: action, onPress: () => router.dismissTo('/tours') }}
        />
      </ScrollScreen>
    );
  }

  const Player = nowPlaying.tour.audience === 'child' ? KidsPlayer : AdultPlayer;
  return (
    <View style={styles.screen}>
      <PlayerBackdrop image={nowPlaying.stop} />
      <PlayerHeader nowPlaying={nowPlaying} />
      <ScrollView ref={scrollRef} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Player nowPlaying={nowPlaying} />
      </ScrollView>
    </View>
  );
}

/** Each stop starts at its picture, wherever the last transcript was scrolled to. */
function useScrollReset(stopId: string | undefined) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stopId]);
  return scrollRef;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
