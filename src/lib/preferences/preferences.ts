import * as z from 'zod';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2] as const;

export const preferencesSchema = z.object({
  appearance: z.enum(['dark', 'light', 'system']),
  isRaiseToEarEnabled: z.boolean(),
  isAutoAdvanceEnabled: z.boolean(),
  playbackRate: z.literal(PLAYBACK_RATES),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'dark',
  isRaiseToEarEnabled: true,
  isAutoAdvanceEnabled: false,
  playbackRate: 1,
};
