import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { scannerStrings } from '@/i18n/scanner';
import { keypadStrings } from '@/i18n/tours';

export function ManualEntryButtons() {
  return (
    <>
      <EnterCodeButton />
      <Button
        label={keypadStrings.open}
        icon="keypad"
        variant="surface"
        onPress={() => router.push('/keypad')}
      />
    </>
  );
}

export function EnterCodeButton() {
  return (
    <Button
      label={scannerStrings.enterCode}
      icon="create-outline"
      variant="surface"
      onPress={() => router.push('/enter-code')}
    />
  );
}
