import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { unlockStrings } from '@/i18n/artworks';

export function ScanButton() {
  return (
    <Button label={unlockStrings.scan} icon="scan" onPress={() => router.dismissTo('/scan')} />
  );
}
