import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { unlockStrings } from '@/i18n/artworks';
import { commonStrings } from '@/i18n/common';
import { type CodeFailure, redeemCode } from '@/lib/artworks/redeem-code';
import { isArtworkLocked } from '@/lib/artworks/unlocks';

import { useServices } from './use-services';
import { useToast } from './use-toast';

type Callbacks = { onFound(artworkId: string): void; onFailure(failure: CodeFailure): void };

/** Looks a code up, with haptic feedback and the "Unlocked" toast. `onFound` must navigate away. */
export function useRedeemCode({ onFound, onFailure }: Callbacks) {
  const services = useServices();
  const { device, catalogRepository, unlocksStore } = services;
  const showToast = useToast();

  // A lookup can outlast the screen, and a second code can resolve before the navigation does.
  const isAcceptingResults = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isAcceptingResults.current = true;
      return () => {
        isAcceptingResults.current = false;
      };
    }, []),
  );

  function showUnlockToast(): void {
    const artworks = catalogRepository.store.getState().artworkIndex?.artworks ?? [];
    const { unlocks } = unlocksStore.getState();
    const exclusiveArtworks = artworks.filter((artwork) => artwork.exclusive);
    const unlockedArtworks = exclusiveArtworks.filter(
      (artwork) => !isArtworkLocked(artwork, unlocks),
    );
    showToast({
      icon: 'lock-open',
      title: unlockStrings.unlocked,
      detail: unlockStrings.progress(unlockedArtworks.length, exclusiveArtworks.length),
    });
  }

  return useMutation({
    mutationFn: (code: string) => redeemCode(services, code),
    onSuccess(result) {
      if (result.outcome === 'unlocked') showUnlockToast();
      if (!isAcceptingResults.current) return;
      if (result.outcome === 'failed') {
        device.haptics.notify('warning');
        onFailure(result.failure);
      } else {
        isAcceptingResults.current = false;
        device.haptics.notify('success');
        onFound(result.artworkId);
      }
    },
    onError(error) {
      device.reportError(error);
      showToast({ icon: 'alert', title: commonStrings.crash.title });
    },
  });
}
