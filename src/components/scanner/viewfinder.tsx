import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/navigation/screen-header';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useServices } from '@/hooks/use-services';
import { unlockStrings } from '@/i18n/artworks';
import { scannerStrings } from '@/i18n/scanner';
import { brandColors, colorsByScheme } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/use-theme';

import { ManualEntryButtons } from './manual-entry-buttons';
import { ScanFrame } from './scan-frame';
import { useScanHandler } from './use-scan-handler';

type Props = {
  /** While false, the camera and its torch are off. */
  isActive: boolean;
  onError(): void;
};

export function Viewfinder({ isActive, onError }: Props) {
  const { ScannerView } = useServices().device.camera;
  const { handleScan, isChecking } = useScanHandler();
  const paddingBottom = useBottomInset() + spacing.sm;
  const [isTorchEnabled, setIsTorchEnabled] = useState(false);
  if (!isActive && isTorchEnabled) setIsTorchEnabled(false);

  return (
    <ColorSchemeContext value="dark">
      <View style={styles.screen}>
        {isActive && (
          <>
            <StatusBar style="light" />
            <ScannerView isTorchEnabled={isTorchEnabled} onScan={handleScan} onError={onError} />
          </>
        )}
        <View style={styles.dimmed}>
          <ScreenHeader title={scannerStrings.title}>
            <IconButton
              icon="sparkles-outline"
              variant="glass"
              label={unlockStrings.title}
              onPress={() => router.push('/unlocked-works')}
            />
            <IconButton
              role="switch"
              aria-checked={isTorchEnabled}
              label={scannerStrings.torch}
              icon={isTorchEnabled ? 'flashlight' : 'flashlight-outline'}
              variant="glass"
              tone={isTorchEnabled ? 'onGold' : 'text'}
              style={isTorchEnabled && styles.enabledTorch}
              onPress={() => setIsTorchEnabled(!isTorchEnabled)}
            />
          </ScreenHeader>
        </View>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <ScanFrame isBusy={isChecking} />
          <View style={[styles.dimmed, styles.caption, { paddingBottom }]}>
            <View style={styles.instruction}>
              <Text variant="subtitle" isCentered aria-live="polite">
                {isChecking ? scannerStrings.checking : scannerStrings.instruction}
              </Text>
              <Text variant="small" isCentered>
                {isChecking ? scannerStrings.checkingDetail : scannerStrings.worksOffline}
              </Text>
            </View>
            <ManualEntryButtons />
          </View>
        </ScrollView>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorsByScheme.dark.background },
  dimmed: { backgroundColor: brandColors.backdrop },
  enabledTorch: { backgroundColor: brandColors.gold },
  content: { flexGrow: 1 },
  caption: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  instruction: { gap: spacing.xs, marginVertical: spacing.sm },
});
