import { useCallback } from 'react';

import type { Toast } from '@/store/toast-store';

import { useServices } from './use-services';

/** Returns the function that shows a toast, replacing any current one. */
export function useToast(): (toast: Toast) => void {
  const { toastStore } = useServices();
  return useCallback((toast) => toastStore.setState({ toast }), [toastStore]);
}
