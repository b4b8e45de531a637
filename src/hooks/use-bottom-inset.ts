import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { sizes, spacing } from '@/theme/metrics';

import { useServices } from './use-services';

export const IsTabScreenContext = createContext(false);

/** The distance from the screen's bottom edge to the lowest floating bar. */
export function useFloatingBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - spacing.sm, spacing.md);
}

/** The height that the home bar, the tab bar and the mini player cover on this screen. */
export function useBottomInset(): number {
  const tabBarHeight = use(IsTabScreenContext) ? sizes.tabBar + spacing.sm : 0;
  const hasMiniPlayer = useStore(
    useServices().playback.store,
    (state) => state.nowPlaying !== null,
  );
  const miniPlayerHeight = hasMiniPlayer ? sizes.miniPlayer + spacing.sm : 0;
  return useFloatingBarOffset() + tabBarHeight + miniPlayerHeight;
}
