import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createNativeDisplay } from './display';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(async () => {
  jest.resetAllMocks();
  jest.mocked(Brightness.getBrightnessAsync).mockResolvedValueOnce(0.7).mockResolvedValue(0.02);
  const display = createNativeDisplay();
  await Promise.all([
    display.overrideBrightness(0.02),
    display.overrideBrightness(0.02),
    display.restoreBrightness(),
  ]);
});

test('restores the first saved brightness on iOS, and the system’s on Android', () => {
  expect({
    lastBrightness: jest.mocked(Brightness.setBrightnessAsync).mock.lastCall?.[0],
    systemRestoreCount: jest.mocked(Brightness.restoreSystemBrightnessAsync).mock.calls.length,
  }).toEqual(
    Platform.select({
      ios: { lastBrightness: 0.7, systemRestoreCount: 0 },
      android: { lastBrightness: 0.02, systemRestoreCount: 1 },
    }),
  );
});

test('releases the wake lock that it took', () => {
  expect(deactivateKeepAwake).toHaveBeenCalledWith(
    jest.mocked(activateKeepAwakeAsync).mock.lastCall?.[0],
  );
});
