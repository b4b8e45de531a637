import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSensor } from '../motion-sensor';

const SAMPLE_INTERVAL_MS = 100;

// DeviceMotion needs a gyroscope on Android, and Accelerometer does not.
export const nativeMotionSensor: MotionSensor = {
  subscribe(listener) {
    const sign = Platform.OS === 'ios' ? -1 : 1;
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
      listener({ x: sign * x, y: sign * y, z: sign * z, timestampMs: timestamp * 1000 }),
    );
    return () => subscription.remove();
  },
};
