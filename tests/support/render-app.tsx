import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { type AppServices, loadAppServices } from '@/providers/app-services';
import { AppServicesProvider } from '@/providers/app-services-provider';

import { advanceTime } from './start-services';
import { FakeDevice } from '../fakes/fake-device';

export type RenderedApp = {
  device: FakeDevice;
  server: FakeDevice['server'];
  services: AppServices;
  getPathname(): string;
  /** Kills the app, and opens it again on the same storage. */
  restart(initialUrl?: string): Promise<RenderedApp>;
};

/** Renders the real routes on a fake phone, and lets the first sync finish. */
export async function renderApp(initialUrl = '/', device = new FakeDevice()): Promise<RenderedApp> {
  const services = await loadAppServices(device);
  const router = await renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppServicesProvider services={services}>{children}</AppServicesProvider>
    ),
  });
  await perform(() => {});
  return {
    device,
    server: device.server,
    services,
    getPathname: router.getPathname,
    async restart(restartUrl) {
      const restartedDevice = new FakeDevice(device.server, device);
      await screen.unmount();
      return renderApp(restartUrl, restartedDevice);
    },
  };
}

/** Runs something that happens outside the screen, and lets `durationMs` pass. */
export async function perform(action: () => unknown, durationMs = 0): Promise<void> {
  await act(async () => {
    action();
    await advanceTime(durationMs);
  });
}

/** Presses the one control that has this accessible name. */
export async function press(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' | 'link' | 'checkbox' = 'button',
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await perform(() => {});
}
