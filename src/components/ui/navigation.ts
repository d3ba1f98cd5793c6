import { router } from 'expo-router';

/** Closes the current screen or sheet. One that a link opened has no history, so it goes home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
