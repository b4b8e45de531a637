import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { Appearance, AppState } from 'react-native';

import type { Device } from '../device';
import { getApiUrl } from './api-url';
import { createNativeAudio } from './audio';
import { nativeCamera } from './camera';
import { createConnectivitySubscription } from './connectivity';
import { startCrashReporting } from './crash-reporting';
import { nativeDatePicker } from './date-picker';
import { createNativeDisplay } from './display';
import { nativeFileStorage } from './file-storage';
import { nativeFloorMap } from './floor-map';
import { nativeMotionSensor } from './motion-sensor';
import { nativeSecureStorage } from './secure-storage';
import { createNativeVideoPlayer } from './video';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
};

export function createNativeDevice(): Device {
  const reportError = startCrashReporting(Constants.expoConfig?.extra?.sentryDsn);
  const apiUrl = getApiUrl();
  return {
    apiUrl,
    httpAdapter: getAdapter('xhr'),
    ...createNativeAudio(),
    videoPlayer: createNativeVideoPlayer(),
    display: createNativeDisplay(),
    fileStorage: nativeFileStorage,
    keyValueStorage: AsyncStorage,
    secureStorage: nativeSecureStorage,
    camera: nativeCamera,
    datePicker: nativeDatePicker,
    floorMap: nativeFloorMap,
    crypto: {
      generateUuid: randomUUID,
      hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    },
    links: { openUrl: openURL, openSettings },
    motionSensor: nativeMotionSensor,
    haptics: { notify: (outcome) => notificationAsync(FEEDBACK_TYPES[outcome]).catch(reportError) },
    subscribeToConnectivity: createConnectivitySubscription(apiUrl),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    setSystemColorScheme: Appearance.setColorScheme,
    reportError,
  };
}
