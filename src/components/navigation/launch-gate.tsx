import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import type { Device } from '@/device/device';
import { commonStrings } from '@/i18n/common';
import { type AppServices, loadAppServices } from '@/providers/app-services';
import { AppServicesProvider } from '@/providers/app-services-provider';
import { fontAssets } from '@/theme/typography';

import { FailureScreen } from './failure-screen';

type Props = { device: Device; children: ReactNode };

/** Keeps the splash screen while storage and fonts load, and then provides the services. */
export function LaunchGate({ device, children }: Props) {
  const [services, setServices] = useState<AppServices | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSettled = (services !== null || hasFailed) && (areFontsLoaded || fontError !== null);

  const loadServices = useCallback(() => {
    loadAppServices(device).then(setServices, (error: unknown) => {
      device.reportError(error);
      setHasFailed(true);
    });
  }, [device]);

  useEffect(loadServices, [loadServices]);
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (!services) return <FailureScreen {...commonStrings.launchFailure} onRetry={loadServices} />;
  return <AppServicesProvider services={services}>{children}</AppServicesProvider>;
}
