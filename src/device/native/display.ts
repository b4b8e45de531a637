import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { Display } from '../display';

const KEEP_AWAKE_TAG = 'brightness-override';

export function createNativeDisplay(): Display {
  // An override that overlapped a restore would save the overridden brightness.
  const runSerially = pLimit(1);
  let originalBrightness: number | null = null;

  return {
    overrideBrightness: (brightness) =>
      runSerially(async () => {
        originalBrightness ??= await Brightness.getBrightnessAsync();
        await Brightness.setBrightnessAsync(brightness);
        await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      }),
    restoreBrightness: () =>
      runSerially(async () => {
        if (originalBrightness === null) return;
        // iOS changes the whole device's brightness, and Android only the window's.
        if (Platform.OS === 'ios') {
          await Brightness.setBrightnessAsync(originalBrightness);
        } else {
          await Brightness.restoreSystemBrightnessAsync();
        }
        originalBrightness = null;
        await deactivateKeepAwake(KEEP_AWAKE_TAG);
      }),
  };
}
