import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { commonStrings } from '@/i18n/common';

import { FailureScreen } from './failure-screen';

/** Replaces the root layout after a rendering error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { device } = useServices();
  useEffect(() => {
    device.reportError(error);
  }, [device, error]);

  return <FailureScreen {...commonStrings.crash} onRetry={retry} />;
}
