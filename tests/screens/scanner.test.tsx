import { screen } from '@testing-library/react-native';

import { FakeDevice } from '../fakes/fake-device';
import { EXCLUSIVE_CODE, harbourTour, PUBLIC_CODE } from '../fixtures/catalog';
import { buildArtwork } from '../fixtures/records';
import { fillField, LOCKED_TITLE, scanCode } from '../support/collection';
import { perform, press, renderApp, type RenderedApp } from '../support/render-app';

function createDeniedDevice(canAskAgain = false): FakeDevice {
  const device = new FakeDevice();
  device.camera.permission = { status: 'denied', canAskAgain };
  return device;
}

function countSyncs(server: RenderedApp['server']): number {
  return server.requests.filter(({ route }) => route === 'GET /sync').length;
}

async function submitCode(text: string): Promise<void> {
  await fillField('Artwork code', text);
  await press('Open artwork');
}

describe('camera permission', () => {
  test('is not requested at launch', async () => {
    const { device } = await renderApp('/');

    expect(device.camera.promptCount).toBe(0);
  });

  test('is requested when the scanner opens', async () => {
    const { device } = await renderApp('/');

    await press('Scan', 'tab');

    expect(device.camera.promptCount).toBe(1);
  });

  test('acceptance check 2: camera permission denied: the explanation appears with "Open settings" and manual entry', async () => {
    await renderApp('/scan', createDeniedDevice());

    expect(screen.getByText(/needs the camera to read the codes/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter code manually' })).toBeOnTheScreen();
  });

  test('"Open settings" opens the system settings', async () => {
    const { device } = await renderApp('/scan', createDeniedDevice());

    await press('Open settings');

    expect(device.links.openSettings).toHaveBeenCalledTimes(1);
  });

  test('is read again on returning from the settings', async () => {
    const { device } = await renderApp('/scan', createDeniedDevice());
    await perform(() => device.setForeground(false));
    device.camera.permission = { status: 'granted', canAskAgain: true };

    await perform(() => device.setForeground(true));

    expect(device.camera.activeView).not.toBeNull();
  });

  test('can be requested again while the system allows it', async () => {
    const { device } = await renderApp('/scan', createDeniedDevice(true));

    await press('Allow camera');

    expect(device.camera.activeView).not.toBeNull();
  });
});

describe('the camera', () => {
  test('stops on leaving the tab', async () => {
    const { device } = await renderApp('/scan');

    await press('Tours', 'tab');

    expect(device.camera.activeView).toBeNull();
  });

  test('turns its torch on', async () => {
    const { device } = await renderApp('/scan');

    await press('Torch', 'switch');

    expect(device.camera.activeView?.isTorchEnabled).toBe(true);
  });

  test('restarts with its torch off', async () => {
    const { device } = await renderApp('/scan');
    await press('Torch', 'switch');

    await press('Tours', 'tab');
    await press('Scan', 'tab');

    expect(device.camera.activeView?.isTorchEnabled).toBe(false);
  });

  test('can be retried after it fails to start', async () => {
    const { device } = await renderApp('/scan');
    await perform(() => device.camera.activeView?.onError());
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();

    await press('Try again');

    expect(device.camera.activeView).not.toBeNull();
  });

  test('suspends raise to ear while it is scanning', async () => {
    const { device, services } = await renderApp('/scan');
    await perform(() => services.playback.playTour(harbourTour));

    await perform(() => device.holdPose('raised'));

    expect(device.audioOutput.route).toBe('speaker');
  });

  test('restores raise to ear once the tab is left and the phone lowered', async () => {
    const { device, services } = await renderApp('/scan');
    await perform(() => services.playback.playTour(harbourTour));
    await press('Tours', 'tab');

    await perform(() => device.holdPose('lowered'));
    await perform(() => device.holdPose('raised'));

    expect(device.audioOutput.route).toBe('earpiece');
  });
});

describe('scanning', () => {
  test('opens an artwork offline', async () => {
    const { device, getPathname } = await renderApp('/scan');
    await perform(() => device.setOnline(false));

    await scanCode(device, `GX:${PUBLIC_CODE}`);

    expect(getPathname()).toBe('/artwork/red-sails');
  });

  test('acceptance check 3: locked exclusive artwork: an "Unlocked" toast appears, the detail opens and the work no longer shows a silhouette in Unlocked Works', async () => {
    const { device, restart } = await renderApp('/unlocked-works');
    expect(screen.getByRole('img', { name: /Silhouette/ })).toBeOnTheScreen();
    await press('Scan a code');

    await scanCode(device, `GX:${EXCLUSIVE_CODE}`);

    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: LOCKED_TITLE })).toBeOnTheScreen();
    await restart('/unlocked-works');
    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /Silhouette/ })).toBeNull();
  });

  test('acceptance check 4: a random retail barcode QR: "Not a gallery code" is shown and nothing is unlocked', async () => {
    const { device, services, getPathname } = await renderApp('/scan');

    await scanCode(device, 'https://shop.example.com/5012345678900');

    expect(screen.getByText('Not a gallery code')).toBeOnTheScreen();
    expect(services.unlocksStore.getState().unlocks).toEqual([]);
    expect(device.links.openUrl).not.toHaveBeenCalled();
    expect(getPathname()).toBe('/scan');
  });

  test('five callbacks for one code give one toast and one navigation', async () => {
    const { device, services, getPathname } = await renderApp('/scan');
    const handleToast = jest.fn();
    services.toastStore.subscribe(handleToast);

    await perform(() => {
      for (let count = 0; count < 5; count += 1) device.camera.scanCode(`GX:${EXCLUSIVE_CODE}`);
    });
    await press('Back');

    expect(handleToast).toHaveBeenCalledTimes(1);
    expect(device.haptics.notify.mock.calls).toEqual([['success']]);
    expect(getPathname()).toBe('/scan');
  });

  test('two codes in view give one navigation', async () => {
    const { device, getPathname } = await renderApp('/scan');

    await perform(() => {
      device.camera.scanCode(`GX:${PUBLIC_CODE}`);
      device.camera.scanCode(`GX:${EXCLUSIVE_CODE}`);
    });
    await press('Back');

    expect(getPathname()).toBe('/scan');
  });

  test('works again after going back', async () => {
    const { device, getPathname } = await renderApp('/scan');
    await scanCode(device, `GX:${PUBLIC_CODE}`);
    await press('Back');

    await scanCode(device, `GX:${PUBLIC_CODE}`);

    expect(getPathname()).toBe('/artwork/red-sails');
  });

  test('an unknown code that stays in view triggers one sync, then says it was not found', async () => {
    const { device, server } = await renderApp('/scan');
    const initialSyncCount = countSyncs(server);

    for (let count = 0; count < 6; count += 1) {
      await perform(() => device.camera.scanCode('GX:ZZZZ2222'), 500);
    }

    expect(countSyncs(server) - initialSyncCount).toBe(1);
    expect(screen.getByText('Code not found')).toBeOnTheScreen();
  });

  test('a code published since the last sync opens its artwork', async () => {
    const { device, server, getPathname } = await renderApp('/scan');
    server.publishChanges({
      artworks: [buildArtwork({ id: 'new', title: 'New', qrCode: 'NEW23456' })],
    });

    await scanCode(device, 'GX:NEW23456');

    expect(getPathname()).toBe('/artwork/new');
  });

  test('a slow lookup does not navigate after the visitor has left', async () => {
    const { device, server, getPathname } = await renderApp('/scan');
    server.publishChanges({
      artworks: [buildArtwork({ id: 'new', title: 'New', qrCode: 'NEW23456' })],
    });
    server.delayMs = 5000;
    await scanCode(device, 'GX:NEW23456');

    await press('Tours', 'tab');
    await perform(() => {}, 5000);

    expect(getPathname()).toBe('/tours');
  });
});

describe('manual entry', () => {
  test('unlocks a work, forgiving case, spaces, hyphens and the prefix', async () => {
    await renderApp('/scan', createDeniedDevice());
    await press('Enter code manually');

    await submitCode(' gx: cat2-3456 7892');

    expect(screen.getByRole('heading', { name: LOCKED_TITLE })).toBeOnTheScreen();
  });

  test.each([
    ['the scanner', '/scan', '/scan'],
    ['a locked work', '/artwork/cat', '/'],
  ])('from %s leaves no extra screen beneath the artwork', async (_name, url, expectedPathname) => {
    const { getPathname } = await renderApp(url);
    await press('Enter code manually');
    await submitCode(EXCLUSIVE_CODE);

    await press('Back');

    expect(getPathname()).toBe(expectedPathname);
  });

  test.each(['', 'ABC23', 'ABCDEFGH23456'])('refuses the length of "%s"', async (text) => {
    await renderApp('/enter-code');

    await submitCode(text);

    expect(screen.getByText('A code has 6 to 12 letters and numbers.')).toBeOnTheScreen();
  });

  test('keeps an unknown code for correction', async () => {
    await renderApp('/enter-code');

    await submitCode('zzzz-2222');

    expect(screen.getByText(/Code not found\. Check it against the label/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Artwork code')).toHaveDisplayValue('zzzz-2222');
  });

  test('offline, says that an unknown code may be new', async () => {
    const { device } = await renderApp('/enter-code');
    await perform(() => device.setOnline(false));

    await submitCode('ZZZZ2222');

    expect(screen.getByText(/It may be new/)).toBeOnTheScreen();
  });
});
