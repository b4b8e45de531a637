import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError, getAdapter } from 'axios';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Device } from '@/device/device';
import type { MotionSensor } from '@/device/motion-sensor';

import { previewCamera } from './camera';
import { previewDatePicker } from './date-picker';
import { previewFileStorage } from './file-storage';
import { previewFloorMap } from './floor-map';
import { createPreviewAudioPlayer, createPreviewVideoPlayer } from './media-players';
import { publishDeviceState, simulatorStore } from './simulator';

const SAMPLE_INTERVAL_MS = 100;
const RAISED_ACCELERATION = { x: 0.2, y: 0.96, z: 0.1 };
const READING_ACCELERATION = { x: 0, y: 0.6, z: 0.8 };

const previewMotionSensor: MotionSensor = {
  subscribe(listener) {
    const interval = setInterval(() => {
      const { isRaised } = simulatorStore.getState();
      listener({
        ...(isRaised ? RAISED_ACCELERATION : READING_ACCELERATION),
        timestampMs: performance.now(),
      });
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  },
};

function getOutputState() {
  return { hasEarpiece: true, hasExternalOutput: simulatorStore.getState().hasHeadphones };
}

export function createPreviewDevice(apiUrl: string): Device {
  const xhrAdapter = getAdapter('xhr');
  publishDeviceState('audioOutput', 'speaker');
  publishDeviceState('brightness', 'normal');

  return {
    apiUrl,
    httpAdapter: (config) =>
      simulatorStore.getState().isOffline
        ? Promise.reject(
            new AxiosError('The simulator is offline.', AxiosError.ERR_NETWORK, config),
          )
        : xhrAdapter(config),
    audioPlayer: createPreviewAudioPlayer(),
    videoPlayer: createPreviewVideoPlayer(),
    audioOutput: {
      getState: getOutputState,
      subscribe: (listener) => simulatorStore.subscribe(() => listener(getOutputState())),
      setEarpieceEnabled: async (isEnabled) =>
        publishDeviceState('audioOutput', isEnabled ? 'earpiece' : 'speaker'),
    },
    display: {
      overrideBrightness: async (brightness) =>
        publishDeviceState('brightness', `${brightness * 100}%`),
      restoreBrightness: async () => publishDeviceState('brightness', 'normal'),
    },
    fileStorage: previewFileStorage,
    keyValueStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    camera: previewCamera,
    datePicker: previewDatePicker,
    floorMap: previewFloorMap,
    crypto: {
      generateUuid: randomUUID,
      hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    },
    links: {
      openUrl: async (url) => window.open(url),
      openSettings: async () => alert('The panel beside the preview has the phone’s settings.'),
    },
    motionSensor: previewMotionSensor,
    haptics: { notify: () => {} },
    subscribeToConnectivity(listener) {
      listener(!simulatorStore.getState().isOffline);
      return simulatorStore.subscribe(({ isOffline }) => listener(!isOffline));
    },
    subscribeToForeground(listener) {
      const handleChange = () => listener(!document.hidden);
      document.addEventListener('visibilitychange', handleChange);
      return () => document.removeEventListener('visibilitychange', handleChange);
    },
    setSystemColorScheme: () => {},
    reportError: (error) => console.error(error),
  };
}
