import type { IconName } from '@/components/ui/icon';
import { usePlaybackStatus } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';
import { playerStrings } from '@/i18n/player';

/** The icon, label and action of a play button, for the current status. */
export function usePlayToggle(): { icon: IconName; label: string; onPress(): void } {
  const { transport } = useServices().playback;
  const status = usePlaybackStatus();
  if (status === 'playing' || status === 'loading') {
    return { icon: 'pause', label: playerStrings.pause, onPress: () => transport.pause() };
  }
  const label = status === 'finished' ? playerStrings.replay : playerStrings.play;
  return { icon: 'play', label, onPress: () => transport.play() };
}
