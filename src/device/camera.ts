import type { ComponentType } from 'react';

export type CameraPermission = {
  status: 'undetermined' | 'granted' | 'denied';
  /** False once only the system settings can grant the permission. */
  canAskAgain: boolean;
};

export type ScannerViewProps = {
  isTorchEnabled: boolean;
  /** Called repeatedly for as long as a QR code is in view. */
  onScan(payload: string): void;
  /** Called when the camera cannot start. */
  onError(): void;
};

export interface Camera {
  /** `permission` is null until it has been read. Both functions are stable and update it. */
  usePermission(): {
    permission: CameraPermission | null;
    requestPermission(): Promise<unknown>;
    refreshPermission(): Promise<unknown>;
  };
  /** Fills its parent. The camera runs while it is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
