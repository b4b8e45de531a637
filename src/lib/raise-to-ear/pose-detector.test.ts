import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { nativeMotionSensor } from '@/device/native/motion-sensor';

import { LOWERED_POSE, updatePose } from './pose-detector';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

type Vector = [x: number, y: number, z: number];

const READING: Vector = [0, 0.7, 0.7];
const ON_TABLE: Vector = [0, 0, 1];
const LEFT_EAR: Vector = [-0.7, 0.7, 0.1];
const RIGHT_EAR: Vector = [0.7, 0.7, -0.1];
const BETWEEN_THRESHOLDS: Vector = [0, 0.9, 0.43];
const UPSIDE_DOWN_IN_POCKET: Vector = [0, -1, 0];
const WALKING_WITH_PHONE_IN_HAND: Vector[] = [
  [0.1, 1.4, 0.3],
  [0, 0.9, 0.2],
  [0.2, 0.5, 0.4],
  [0, 1, 0.1],
];

function repeat(vector: Vector, sampleCount: number): Vector[] {
  return Array(sampleCount).fill(vector);
}

/** Feeds `vectors` through the real adapter, with the raw signs of the platform under test. */
function isRaisedAfter(vectors: Vector[], intervalMs = 100): boolean {
  let pose = LOWERED_POSE;
  nativeMotionSensor.subscribe((sample) => (pose = updatePose(pose, sample)));
  const emitMeasurement = jest.mocked(Accelerometer.addListener).mock.lastCall![0];
  const sign = Platform.OS === 'ios' ? -1 : 1;
  vectors.forEach(([x, y, z], index) =>
    emitMeasurement({
      x: sign * x,
      y: sign * y,
      z: sign * z,
      timestamp: (index * intervalMs) / 1000,
    }),
  );
  return pose.isRaised;
}

test.each<[string, Vector[], boolean]>([
  ['at the left ear for 0.5 s', repeat(LEFT_EAR, 6), true],
  ['at the right ear for 0.5 s', repeat(RIGHT_EAR, 6), true],
  ['at the ear for 0.4 s', repeat(LEFT_EAR, 5), false],
  ['lifted briefly twice', [...repeat(LEFT_EAR, 4), READING, ...repeat(LEFT_EAR, 4)], false],
  ['being read', repeat(READING, 30), false],
  ['lying on a table', repeat(ON_TABLE, 30), false],
  ['upside down in a pocket', repeat(UPSIDE_DOWN_IN_POCKET, 30), false],
  ['carried while walking', Array(8).fill(WALKING_WITH_PHONE_IN_HAND).flat(), false],
  ['between the thresholds from below', repeat(BETWEEN_THRESHOLDS, 30), false],
  [
    'between the thresholds from the ear',
    [...repeat(LEFT_EAR, 6), ...repeat(BETWEEN_THRESHOLDS, 30)],
    true,
  ],
  ['jolted at the ear', [...repeat(LEFT_EAR, 6), ...repeat(READING, 2), LEFT_EAR], true],
  ['lowered from the ear', [...repeat(LEFT_EAR, 6), ...repeat(READING, 5)], false],
])('a phone that is %s', (_, vectors, expectedIsRaised) => {
  expect(isRaisedAfter(vectors)).toBe(expectedIsRaised);
});

test('the hold is measured in time when samples arrive at 5 Hz', () => {
  expect(isRaisedAfter(repeat(LEFT_EAR, 4), 200)).toBe(true);
});
