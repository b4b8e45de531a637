import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ScrollScreen } from '@/components/navigation/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { GoldIcon } from '@/components/ui/gold-icon';
import { Text } from '@/components/ui/text';
import { useTourActions } from '@/hooks/use-playback';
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
  const { replaceWithStop } = useTourActions();
  const stampCount = stops.filter((stop) => hasStamp(progress, stop)).length;
  const missedStop = stops.find((stop) => !hasStamp(progress, stop));

  function restartTour(): void {
    playback.restartTour(content);
    router.replace('/player');
  }

  return (
    <>
      <ScrollScreen>
        <View style={styles.celebration}>
          <GoldIcon name="trophy" size={96} />
          <Text role="heading" variant="heading" isCentered>
            {missedStop ? finishStrings.kidsPartialTitle : finishStrings.kidsTitle}
          </Text>
          <Text isCentered>{finishStrings.kidsSummary(stampCount, stops.length, tour.title)}</Text>
          <Card isHighlighted style={styles.stamps}>
            <StampCard content={content} stampSize={STAMP_SIZE} />
          </Card>
        </View>
        {missedStop && (
          <Button
            label={finishStrings.kidsFindStamp}
            icon="search"
            onPress={() => replaceWithStop(content, missedStop.id)}
          />
        )}
        <Button
          label={commonStrings.done}
          variant={missedStop ? 'outline' : 'primary'}
          onPress={() => router.dismissTo('/tours')}
        />
        <View>
          <Text variant="small" tone="secondaryText" isCentered>
            {finishStrings.kidsRestartHint}
          </Text>
          <Button
            label={tourStrings.restart}
            icon="refresh"
            variant="plain"
            onPress={restartTour}
          />
        </View>
      </ScrollScreen>
      {stampCount > 0 && <Confetti />}
    </>
  );
}

const styles = StyleSheet.create({
  celebration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  stamps: { maxWidth: 4 * STAMP_SIZE, marginVertical: spacing.md },
});
