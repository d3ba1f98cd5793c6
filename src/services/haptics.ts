import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export interface HapticsService {
  signalSuccess(): void;
  signalSelection(): void;
}

export const deviceHaptics: HapticsService = {
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  signalSelection: () => void selectionAsync(),
};
