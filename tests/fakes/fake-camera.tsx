import { useEffect, useMemo, useState } from 'react';

import type { Camera, CameraPermission, ScannerViewProps } from '@/device/camera';

export class FakeCamera implements Camera {
  /** The system's state. As on a phone, the app sees a change only when it reads it again. */
  permission: CameraPermission = { status: 'undetermined', canAskAgain: true };
  /** The visitor's answer to the system prompt. */
  promptResult: CameraPermission = { status: 'granted', canAskAgain: true };
  promptCount = 0;
  /** The props of the mounted view, or null while the camera is off. */
  activeView: ScannerViewProps | null = null;

  readonly usePermission = createPermissionHook(this);
  readonly ScannerView = (props: ScannerViewProps) => <FakeScannerView camera={this} {...props} />;

  scanCode(payload: string): void {
    if (!this.activeView) throw new Error('scanCode requires a mounted ScannerView.');
    this.activeView.onScan(payload);
  }

  showPrompt(): CameraPermission {
    this.promptCount += 1;
    this.permission = this.promptResult;
    return this.permission;
  }

  mountView(props: ScannerViewProps): () => void {
    this.activeView = props;
    return () => {
      this.activeView = null;
    };
  }
}

function createPermissionHook(camera: FakeCamera): Camera['usePermission'] {
  return function usePermission() {
    const [permission, setPermission] = useState<CameraPermission | null>(null);
    const actions = useMemo(
      () => ({
        requestPermission: async () => setPermission(camera.showPrompt()),
        refreshPermission: async () => setPermission(camera.permission),
      }),
      [],
    );
    return { permission, ...actions };
  };
}

function FakeScannerView({ camera, ...props }: ScannerViewProps & { camera: FakeCamera }) {
  useEffect(() => camera.mountView(props));
  return null;
}
