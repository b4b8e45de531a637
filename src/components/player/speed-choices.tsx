import { ChoiceGrid } from '@/components/ui/choice-grid';
import { usePreference } from '@/hooks/use-preference';
import { playerStrings } from '@/i18n/player';
import { PLAYBACK_RATES } from '@/lib/preferences/preferences';

export function SpeedChoices({ onChosen }: { onChosen?(): void }) {
  const [playbackRate, setPlaybackRate] = usePreference('playbackRate');
  return (
    <ChoiceGrid
      label={playerStrings.speed}
      options={PLAYBACK_RATES}
      selectedOption={playbackRate}
      getOptionLabel={(rate) => playerStrings.speedValue(rate)}
      onSelect={(rate) => {
        setPlaybackRate(rate);
        onChosen?.();
      }}
    />
  );
}
