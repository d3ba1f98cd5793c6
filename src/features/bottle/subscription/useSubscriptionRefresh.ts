import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useActions } from '../../../state';

/** Refreshes the subscription each time the screen gains focus. */
export function useSubscriptionRefresh(): void {
  const { refreshSubscription } = useActions();
  useFocusEffect(useCallback(() => void refreshSubscription(), [refreshSubscription]));
}
