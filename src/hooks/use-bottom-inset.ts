import { createContext, use } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { sizes, spacing } from '@/theme/metrics';

import { useServices } from './use-services';

export const IsTabScreenContext = createContext(false);

/** The distance from the screen's bottom edge to the lowest floating bar. */
export function useFloatingBarOffset(): number {
  // The iPhone's inset has spare room above the home indicator. Android's is all buttons.
  const gap = Platform.OS === 'android' ? spacing.sm : -spacing.sm;
  return Math.max(useSafeAreaInsets().bottom + gap, spacing.md);
}

/** The distance from the screen's bottom edge to the mini player, which lies above any tab bar. */
export function useMiniPlayerOffset(): number {
  return useFloatingBarOffset() + (use(IsTabScreenContext) ? sizes.tabBar + spacing.sm : 0);
}

/** The height that the home bar, the tab bar and the mini player cover on this screen. */
export function useBottomInset(): number {
  const hasMiniPlayer = useStore(
    useServices().playback.store,
    (state) => state.nowPlaying !== null,
  );
  const miniPlayerHeight = hasMiniPlayer ? sizes.miniPlayer + spacing.sm : 0;
  return useMiniPlayerOffset() + miniPlayerHeight;
}
