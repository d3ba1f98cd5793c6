import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../src/components/ui';
import { BACKDROP_COLOR } from '../src/constants/colors';
import { SPACING } from '../src/constants/layout';

export function ModalCard({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Card role="alertdialog" aria-modal aria-label={label} style={styles.card}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 60,
    backgroundColor: BACKDROP_COLOR,
  },
  card: { flexShrink: 1, padding: SPACING.xl },
});
