import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { usePreference } from '@/hooks/use-preference';
import { playerStrings } from '@/i18n/player';
import { PLAYBACK_RATES } from '@/lib/preferences/preferences';
import { spacing } from '@/theme/metrics';

export function SpeedChoices({ onChosen }: { onChosen?(): void }) {
  const [playbackRate, setPlaybackRate] = usePreference('playbackRate');
  return (
    <View role="radiogroup" aria-label={playerStrings.speed} style={styles.choices}>
      {PLAYBACK_RATES.map((rate) => (
        <Chip
          key={rate}
          label={playerStrings.speedValue(rate)}
          isSelected={rate === playbackRate}
          onPress={() => {
            setPlaybackRate(rate);
            onChosen?.();
          }}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  choice: { minWidth: '31%', paddingHorizontal: spacing.sm },
});
