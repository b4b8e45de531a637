import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import Constants from 'expo-constants';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AppState } from 'react-native';

import type { Device } from '../device';
import { getApiUrl } from './api-url';
import { createNativeAudio } from './audio';
import { createConnectivitySubscription } from './connectivity';
import { startCrashReporting } from './crash-reporting';
import { createNativeDisplay } from './display';
import { nativeFileStorage } from './file-storage';
import { nativeMotionSensor } from './motion-sensor';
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
    motionSensor: nativeMotionSensor,
    haptics: { notify: (outcome) => notificationAsync(FEEDBACK_TYPES[outcome]).catch(reportError) },
    subscribeToConnectivity: createConnectivitySubscription(apiUrl),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    reportError,
  };
}
