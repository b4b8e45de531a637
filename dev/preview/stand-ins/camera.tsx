import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useStore } from 'zustand';

import type { Camera, ScannerViewProps } from '@/device/camera';

import { SIMULATOR_STORAGE_KEY, type SimulatorState, simulatorStore } from './simulator';

const SCAN_INTERVAL_MS = 500;
const WALL_COLORS = ['#4a2c12', '#a3661f', '#6b2418', '#141a26'] as const;
const TORCH_WALL_COLORS = ['#8a6236', '#f0c27a', '#b5604a', '#3a4356'] as const;

/** Also writes to localStorage, from which the panel and a reload read the state. */
function updateSimulator(changes: Partial<SimulatorState>): void {
  simulatorStore.setState(changes);
  localStorage.setItem(SIMULATOR_STORAGE_KEY, JSON.stringify(simulatorStore.getState()));
}

const permissionActions = {
  // The simulated visitor accepts the system prompt.
  requestPermission: async () => updateSimulator({ cameraPermission: 'granted' }),
  // The store already publishes every change.
  refreshPermission: async () => {},
};

function usePermission() {
  const status = useStore(simulatorStore, (state) => state.cameraPermission);
  return { permission: { status, canAskAgain: status !== 'denied' }, ...permissionActions };
}

function ScannerView({ isTorchEnabled, onScan }: ScannerViewProps) {
  const payload = useStore(simulatorStore, (state) => state.qrPayload);
  const emitScan = useEffectEvent(() => payload && onScan(payload));

  useEffect(() => {
    const interval = setInterval(() => emitScan(), SCAN_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      // A code that stayed in view would reopen its artwork on every return to the scanner.
      updateSimulator({ qrPayload: '' });
    };
  }, []);

  return (
    <LinearGradient colors={isTorchEnabled ? TORCH_WALL_COLORS : WALL_COLORS} style={styles.wall}>
      <View style={styles.label}>
        {payload !== '' && <QRCode value={payload} size={120} quietZone={12} />}
      </View>
    </LinearGradient>
  );
}

export const previewCamera: Camera = { usePermission, ScannerView };

const styles = StyleSheet.create({
  wall: { position: 'absolute', inset: 0, alignItems: 'center' },
  label: { position: 'absolute', top: '29%' },
});
