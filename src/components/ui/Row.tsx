import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../constants/layout';

interface RowProps extends ViewProps {
  gap?: number;
  shouldWrap?: boolean;
}

export function Row({ gap = SPACING.md, shouldWrap, style, ...props }: RowProps): ReactElement {
  return <View style={[styles.row, { gap }, shouldWrap && styles.wrap, style]} {...props} />;
}

/** Takes the width that the other children of a `Row` leave. */
export function RowFill({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
