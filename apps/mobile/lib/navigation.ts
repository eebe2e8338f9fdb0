import { router } from 'expo-router';

/** A page opened from a link has nothing behind it, so back leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
