import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useRedeemCode } from '@/hooks/use-redeem-code';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { scannerStrings } from '@/i18n/scanner';
import { parseQrPayload } from '@/lib/artworks/artwork-code';
import { ScanDebouncer } from '@/lib/artworks/scan-debouncer';

export function useScanHandler(): { handleScan(payload: string): void; isChecking: boolean } {
  const { haptics } = useServices().device;
  const showToast = useToast();
  const { mutate: redeemCode, isPending } = useRedeemCode({
    onFound: (artworkId) => router.push(`/artwork/${artworkId}`),
    onFailure: (failure) => showToast({ icon: 'help', ...scannerStrings.failures[failure] }),
  });

  // After going back, the same code can be scanned again at once.
  const debouncer = useRef(new ScanDebouncer());
  useFocusEffect(
    useCallback(() => {
      debouncer.current = new ScanDebouncer();
    }, []),
  );

  function handleScan(payload: string): void {
    if (!debouncer.current.acceptScan(payload, Date.now())) return;
    const code = parseQrPayload(payload);
    if (code) {
      redeemCode(code);
    } else {
      haptics.notify('warning');
      showToast({ icon: 'alert', ...scannerStrings.foreignCode });
    }
  }

  return { handleScan, isChecking: isPending };
}
