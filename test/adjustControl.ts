import { fireEvent, screen } from '@testing-library/react-native';

/** Swipes an adjustable control as a screen reader's user does. */
export function adjustControl(name: RegExp, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export function getSpokenValue(name: RegExp): string {
  return screen.getByRole('adjustable', { name }).props['aria-valuetext'];
}
