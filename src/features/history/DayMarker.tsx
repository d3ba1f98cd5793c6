import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../components/ui';
import { RADII } from '../../constants/layout';

/** A dot for habits and a diamond for a level check, so that colour is not the only difference. */
export function DayMarker({ kind }: { kind: 'habit' | 'check' }): ReactElement {
  const { secondaryText, success } = usePalette();
  const backgroundColor = kind === 'habit' ? secondaryText : success;
  return <View style={[styles[kind], { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  habit: { width: 5, height: 5, borderRadius: RADII.pill },
  check: { width: 6, height: 6, transform: [{ rotate: '45deg' }] },
});
