import { router } from 'expo-router';

/** A deep link may have opened the screen with nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
