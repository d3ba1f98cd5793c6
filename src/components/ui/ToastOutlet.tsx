import { useIsFocused } from 'expo-router';
import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from './palette';
import { Row, RowFill } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { CurrentToastContext, useToastSetter } from './ToastProvider';
import { OVERLAY_SHADOW } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';

interface ToastOutletProps {
  bottomInset?: number;
  /** For a sheet, whose few controls an earlier confirmation must not cover. */
  isErrorOnly?: boolean;
}

/** Draws the current toast at the bottom of its parent while the screen is focused. */
export function ToastOutlet({
  bottomInset = 0,
  isErrorOnly,
}: ToastOutletProps): ReactElement | null {
  const toast = use(CurrentToastContext);
  const setToast = useToastSetter();
  const isFocused = useIsFocused();
  const palette = usePalette();
  if (!toast || !isFocused || (isErrorOnly && !toast.isError)) return null;

  const { message, action } = toast;
  return (
    <Row
      role="status"
      style={[styles.toast, { bottom: bottomInset + SPACING.md, backgroundColor: palette.text }]}
    >
      <RowFill style={styles.message}>
        <Text tone="background">{message}</Text>
      </RowFill>
      {action && (
        <TextButton
          label={action.label}
          tone="background"
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    paddingHorizontal: 18,
    borderRadius: RADII.button,
    boxShadow: OVERLAY_SHADOW,
  },
  message: { paddingVertical: 15 },
});
