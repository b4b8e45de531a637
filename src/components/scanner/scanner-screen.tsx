import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ScrollScreen } from '@/components/navigation/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { CameraPermission } from '@/device/camera';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useServices } from '@/hooks/use-services';
import { commonStrings } from '@/i18n/common';
import { scannerStrings } from '@/i18n/scanner';
import { spacing } from '@/theme/metrics';

import { ManualEntryButtons } from './manual-entry-buttons';
import { Viewfinder } from './viewfinder';

export function ScannerScreen() {
  const { appStatusStore, earpiece } = useServices();
  const isFocused = useIsFocused();
  const isActive = useStore(appStatusStore, (status) => status.isForeground) && isFocused;
  const { permission, requestPermission } = useCameraPermission(isActive);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const canScan = permission?.status === 'granted' && !hasCameraFailed;
  const isScanning = canScan && isActive;

  // A phone held up to a label has the same pose as a phone at the ear.
  useEffect(() => (isScanning ? earpiece.suspendDetection() : undefined), [isScanning, earpiece]);

  if (canScan) return <Viewfinder isActive={isActive} onError={() => setHasCameraFailed(true)} />;
  if (!permission) return <ScrollScreen title={scannerStrings.title}>{null}</ScrollScreen>;

  const explanation =
    permission.status === 'granted'
      ? scannerStrings.cameraFailed
      : scannerStrings.permission[permission.status];
  return (
    <ScrollScreen title={scannerStrings.title}>
      <EmptyState icon="camera-outline" {...explanation} />
      <View style={styles.actions}>
        {permission.status === 'granted' ? (
          <Button label={commonStrings.tryAgain} onPress={() => setHasCameraFailed(false)} />
        ) : (
          <PermissionButtons permission={permission} onRequest={requestPermission} />
        )}
        <ManualEntryButtons />
      </View>
    </ScrollScreen>
  );
}

function PermissionButtons({
  permission,
  onRequest,
}: {
  permission: CameraPermission;
  onRequest(): void;
}) {
  const { links, reportError } = useServices().device;
  return (
    <>
      {permission.canAskAgain && <Button label={scannerStrings.allowCamera} onPress={onRequest} />}
      {permission.status === 'denied' && (
        <Button
          label={scannerStrings.openSettings}
          icon="settings-outline"
          variant={permission.canAskAgain ? 'surface' : 'primary'}
          onPress={() => void links.openSettings().catch(reportError)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
