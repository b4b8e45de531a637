import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';

import { LaunchGate } from '@/components/navigation/launch-gate';
import * as openingStatus from '@/lib/museum-time/opening-status';

import { FakeDevice } from '../fakes/fake-device';
import { perform, press, renderApp } from '../support/render-app';

jest.mock('expo-splash-screen');

afterEach(() => jest.restoreAllMocks());

test('a first launch without a connection explains itself, and a retry opens Home', async () => {
  const device = new FakeDevice();
  device.server.network = 'offline';
  await renderApp('/', device);
  expect(screen.getByText('Connect to get started')).toBeVisible();

  device.server.network = 'online';
  await press('Try again');

  expect(screen.getByText('Open today, 10:00 – 18:00')).toBeVisible();
});

test('cached screens render while every request hangs', async () => {
  const app = await renderApp();
  app.server.delayMs = Infinity;

  await app.restart('/tours');

  expect(screen.getByRole('button', { name: /^Adults, Harbour Stories/ })).toBeVisible();
});

test('offline, a screen shows the last sync time', async () => {
  const { device } = await renderApp('/tours');

  await perform(() => device.setOnline(false), 5 * 60_000);

  expect(screen.getByText('Offline · last updated today, 11:00')).toBeVisible();
});

test('a rendering error is reported, and the visitor sees no technical text', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Technical text');
  jest.spyOn(openingStatus, 'getOpeningStatus').mockImplementation(() => {
    throw error;
  });

  const { device } = await renderApp();

  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(screen.queryByText(/Technical text/)).toBeNull();
  expect(device.reportError).toHaveBeenCalledWith(error);
});

test('a deep link opens on the very first launch, and Back leads to Home', async () => {
  const app = await renderApp('/tour/harbour-tour');
  expect(screen.getByRole('button', { name: 'Start tour' })).toBeVisible();

  await press('Back');

  expect(app.getPathname()).toBe('/');
});

describe('when storage cannot be opened', () => {
  const storageError = new Error('No space left on device.');

  async function launchWithStorageError() {
    const device = new FakeDevice();
    jest.spyOn(device.fileStorage, 'openDirectory').mockImplementationOnce(() => {
      throw storageError;
    });
    await render(
      <LaunchGate device={device}>
        <Text>The app</Text>
      </LaunchGate>,
    );
    await perform(() => {});
    return device;
  }

  test('an explanation replaces the splash screen', async () => {
    await launchWithStorageError();

    expect(screen.getByText('Sotto couldn’t start')).toBeVisible();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('the error is reported', async () => {
    const device = await launchWithStorageError();

    expect(device.reportError).toHaveBeenCalledWith(storageError);
  });

  test('a retry opens the app', async () => {
    await launchWithStorageError();

    await press('Try again');

    expect(screen.getByText('The app')).toBeVisible();
  });
});
