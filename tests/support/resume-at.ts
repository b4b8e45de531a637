import { perform } from './render-app';
import type { FakeDevice } from '../fakes/fake-device';

/** Brings the app back to the foreground at `instant`. */
export function resumeAt(device: FakeDevice, instant: string): Promise<void> {
  return perform(() => {
    device.setForeground(false);
    jest.setSystemTime(new Date(instant));
    device.setForeground(true);
  });
}
