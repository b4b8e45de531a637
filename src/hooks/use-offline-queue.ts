import { useCallback } from 'react';

import { queueStrings } from '@/i18n/account';
import { type OfflineQueue, QueueFullError } from '@/lib/offline-queue/offline-queue';

import { useServices } from './use-services';
import { useToast } from './use-toast';

type ChangeQueue = (change: (queue: OfflineQueue) => Promise<void>) => Promise<boolean>;

/** Returns a function that applies a change and resolves to whether it was stored. */
export function useQueueChange(): ChangeQueue {
  const { offlineQueue, device } = useServices();
  const showToast = useToast();
  return useCallback(
    async (change) => {
      try {
        await change(offlineQueue);
        return true;
      } catch (error) {
        const isFull = error instanceof QueueFullError;
        if (!isFull) device.reportError(error);
        showToast({
          icon: 'alert-circle',
          ...(isFull ? queueStrings.full : queueStrings.notStored),
        });
        return false;
      }
    },
    [offlineQueue, device, showToast],
  );
}
