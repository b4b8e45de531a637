import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { LaunchGate } from '@/components/navigation/launch-gate';
import type { Device } from '@/device/device';

const routes = require.context('./app', true, /\.tsx$/);

/** Returns the app's root component for one device. */
export function createRoot(device: Device): ComponentType {
  SplashScreen.preventAutoHideAsync().catch(device.reportError);

  return function Root() {
    return (
      <LaunchGate device={device}>
        <ExpoRoot context={routes} />
      </LaunchGate>
    );
  };
}
