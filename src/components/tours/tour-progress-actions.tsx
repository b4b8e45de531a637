import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useServices } from '@/hooks/use-services';
import { useTourProgress } from '@/hooks/use-tours';
import { tourStrings } from '@/i18n/tours';
import { spacing } from '@/theme/metrics';
import type { TourContent } from '@/types/catalog';

type Props = { content: TourContent; onRestarted(): void; onEnd(): void };

/** "Start again" and "End tour", each shown only when it would change something. */
export function TourProgressActions({ content, onRestarted, onEnd }: Props) {
  const { playback } = useServices();
  const { currentStopId, heardStopIds, answeredStopIds } = useTourProgress(content.tour.id);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!currentStopId && heardStopIds.length + answeredStopIds.length === 0) return null;

  const { title, message, kidsMessage } = tourStrings.restartDialog;
  return (
    <View style={styles.row}>
      <Button
        label={tourStrings.restart}
        icon="refresh"
        variant="outline"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {currentStopId && (
        <Button
          label={tourStrings.end}
          icon="flag-outline"
          variant="outline"
          onPress={onEnd}
          style={styles.button}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={title}
          message={content.tour.audience === 'child' ? kidsMessage : message}
          confirmLabel={tourStrings.restart}
          onConfirm={() => {
            setIsConfirming(false);
            playback.restartTour(content);
            onRestarted();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.xs },
  button: { flexGrow: 1 },
});
