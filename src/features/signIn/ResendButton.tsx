import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCountdown } from './useCountdown';
import { Button, Text } from '../../components/ui';
import { formatCount } from '../../format';

function formatDelay(seconds: number): string {
  return seconds <= 60
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / 60), 'minute');
}

interface ResendButtonProps {
  /** Epoch milliseconds. Until then, a countdown replaces the button. */
  resendAt: number;
  isDisabled: boolean;
  onPress(): void;
}

export function ResendButton({ resendAt, ...buttonProps }: ResendButtonProps): ReactElement {
  const remainingSeconds = useCountdown(resendAt);
  if (remainingSeconds === 0) {
    return <Button label="Send a new code" variant="secondary" {...buttonProps} />;
  }
  return (
    <Text tone="secondaryText" align="center" style={styles.countdown}>
      You can resend in {formatDelay(remainingSeconds)}
    </Text>
  );
}

// As high as the button, so that nothing moves when the countdown ends.
const styles = StyleSheet.create({ countdown: { paddingVertical: 13 } });
