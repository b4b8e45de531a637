import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, useEffect, useState } from 'react';

import type { Device } from '@/device/device';
import { type AppServices, loadAppServices } from '@/providers/app-services';
import { AppServicesProvider } from '@/providers/app-services-provider';
import { fontAssets } from '@/theme/typography';

const routes = require.context('./app', true, /\.tsx$/);

/** Returns the app's root component. The splash screen stays only while storage and fonts load. */
export function createRoot(device: Device): ComponentType {
  SplashScreen.preventAutoHideAsync().catch(device.reportError);
  const servicesLoaded = loadAppServices(device);

  return function Root() {
    const [services, setServices] = useState<AppServices | null>(null);
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const isReady = services !== null && (areFontsLoaded || fontError !== null);

    useEffect(() => {
      void servicesLoaded.then(setServices);
    }, []);
    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    return (
      isReady && (
        <AppServicesProvider services={services}>
          <ExpoRoot context={routes} />
        </AppServicesProvider>
      )
    );
  };
}
