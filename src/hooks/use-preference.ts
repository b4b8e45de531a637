import { useStore } from 'zustand';

import type { Preferences } from '@/lib/preferences/preferences';

import { useServices } from './use-services';

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { preferencesStore } = useServices();
  const value = useStore(preferencesStore, (preferences) => preferences[key]);
  return [value, (newValue) => preferencesStore.setState({ [key]: newValue })];
}
