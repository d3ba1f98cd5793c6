import { router } from 'expo-router';

/** Closes the current screen or sheet. Without a history, as after a link, it navigates to `/`. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
