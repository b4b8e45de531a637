import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ScrollScreen } from '@/components/navigation/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { GoldIcon } from '@/components/ui/gold-icon';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { useTourProgress } from '@/hooks/use-tours';
import { commonStrings } from '@/i18n/common';
import { finishStrings, tourStrings } from '@/i18n/tours';
import { hasStamp } from '@/lib/playback/tour-progress';
import { spacing } from '@/theme/metrics';
import type { TourContent } from '@/types/catalog';

import { Confetti } from './confetti';
import { StampCard } from './stamp-card';

const STAMP_SIZE = 76;

export function KidsFinishScreen({ content }: { content: TourContent }) {
  const { tour, stops } = content;
  const { playback } = useServices();
  const progress = useTourProgress(tour.id);
  const stampCount = stops.filter((stop) => hasStamp(progress, stop)).length;

  function restartTour(): void {
    playback.restartTour(content);
    router.replace('/player');
  }

  return (
    <>
      <ScrollScreen>
        <View style={styles.celebration}>
          <GoldIcon name="trophy" size={112} />
          <Text role="heading" variant="heading" isCentered>
            {stampCount === stops.length ? finishStrings.kidsTitle : finishStrings.kidsPartialTitle}
          </Text>
          <Text isCentered>{finishStrings.kidsSummary(stampCount, stops.length, tour.title)}</Text>
          <Card isHighlighted style={styles.stamps}>
            <StampCard content={content} stampSize={STAMP_SIZE} />
          </Card>
        </View>
        <Text variant="small" tone="secondaryText" isCentered>
          {finishStrings.kidsRestartHint}
        </Text>
        <Button
          label={tourStrings.restart}
          icon="refresh"
          variant="outline"
          onPress={restartTour}
        />
        <Button label={commonStrings.done} onPress={() => router.dismissTo('/tours')} />
      </ScrollScreen>
      <Confetti />
    </>
  );
}

const styles = StyleSheet.create({
  celebration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  stamps: { maxWidth: 4 * STAMP_SIZE, marginVertical: spacing.md },
});
