import { useSegments } from 'expo-router';

import { MiniPlayer } from '@/components/player/mini-player';
import { ToastHost } from '@/components/ui/toast-host';
import { IsTabScreenContext } from '@/hooks/use-bottom-inset';

/** What floats above the current screen, and must stay clear of that screen's tab bar. */
export function FloatingLayer() {
  const [rootSegment] = useSegments();
  return (
    <IsTabScreenContext value={rootSegment === '(tabs)'}>
      {rootSegment !== 'player' && <MiniPlayer />}
      <ToastHost />
    </IsTabScreenContext>
  );
}
