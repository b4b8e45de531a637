import type { MotionSample } from '@/device/motion-sensor';

const RAISE_HOLD_MS = 500;
const LOWER_HOLD_MS = 300;

export type Pose = {
  isRaised: boolean;
  /** Since when every sample has shown the opposite pose. */
  changingSinceMs: number | null;
};

export const LOWERED_POSE: Pose = { isRaised: false, changingSinceMs: null };
export const RAISED_POSE: Pose = { isRaised: true, changingSinceMs: null };

/** Samples arrive at an uneven rate, so a hold is measured in time and not in samples. */
export function updatePose(pose: Pose, sample: MotionSample): Pose {
  const isChanging = pose.isRaised ? isClearlyLowered(sample) : isHeldUpright(sample);
  if (!isChanging) return { isRaised: pose.isRaised, changingSinceMs: null };

  const changingSinceMs = pose.changingSinceMs ?? sample.timestampMs;
  const holdMs = pose.isRaised ? LOWER_HOLD_MS : RAISE_HOLD_MS;
  return sample.timestampMs - changingSinceMs >= holdMs
    ? { isRaised: !pose.isRaised, changingSinceMs: null }
    : { isRaised: pose.isRaised, changingSinceMs };
}

// The loose limit on y allows a phone that is slanted along the jaw.
function isHeldUpright({ x, y, z }: MotionSample): boolean {
  const magnitude = Math.hypot(x, y, z);
  const isSteady = magnitude >= 0.8 && magnitude <= 1.2;
  return isSteady && Math.abs(z) / magnitude <= 0.35 && y / magnitude >= 0.5;
}

// These limits lie well outside those above, so that a pose between them changes nothing.
function isClearlyLowered({ x, y, z }: MotionSample): boolean {
  const magnitude = Math.hypot(x, y, z);
  return Math.abs(z) / magnitude > 0.5 || y / magnitude < 0.25;
}
