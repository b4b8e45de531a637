import { useEffect } from 'react';

import { useServices } from './use-services';

/**
 * Reads the permission whenever `isActive` turns true, because the visitor may have changed it in
 * the system settings, and prompts if it is undetermined.
 */
export function useCameraPermission(isActive: boolean) {
  const { camera, reportError } = useServices().device;
  const { permission, requestPermission, refreshPermission } = camera.usePermission();
  const isUndetermined = permission?.status === 'undetermined';

  useEffect(() => {
    if (isActive) refreshPermission().catch(reportError);
  }, [isActive, refreshPermission, reportError]);

  // The prompt itself toggles `isActive`, so depending on it would prompt a second time.
  useEffect(() => {
    if (isUndetermined) requestPermission().catch(reportError);
  }, [isUndetermined, requestPermission, reportError]);

  return { permission, requestPermission: () => void requestPermission().catch(reportError) };
}
