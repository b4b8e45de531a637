import { type AppServices, loadAppServices, startAppServices } from '@/providers/app-services';

import { FakeDevice } from '../fakes/fake-device';

export type RunningServices = Omit<AppServices, 'device'> & {
  device: FakeDevice;
  server: FakeDevice['server'];
  /** Kills the app, and starts it again on the same storage. */
  restart(): Promise<RunningServices>;
};

/** Runs the app without its screens, up to the end of the work that needs no waiting. */
export async function startServices(device = new FakeDevice()): Promise<RunningServices> {
  const services = await loadAppServices(device);
  const stopServices = startAppServices(services);
  await advanceTime();
  return {
    ...services,
    device,
    server: device.server,
    restart() {
      const restartedDevice = new FakeDevice(device.server, device);
      stopServices();
      return startServices(restartedDevice);
    },
  };
}

/** Without an argument, only lets pending promises and zero-delay timers run. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}
