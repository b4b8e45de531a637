import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type Toast = {
  title: string;
  detail?: string;
  icon: IoniconsIconName;
  action?: { label: string; onPress(): void };
};

export function createToastStore(): StoreApi<{ toast: Toast | null }> {
  return createStore<{ toast: Toast | null }>(() => ({ toast: null }));
}
