import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../src/components/ui';

/** react-native-web ignores `thumbColor` on a switch that is on, and draws it teal. */
const SWITCH_THUMB_CSS = 'div:has(+ input[role=switch]) { background-color: white !important }';

/** Keeps the app at a phone's width in a wide browser window. */
export function PhoneFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={[styles.page, { backgroundColor: usePalette().border }]}>
      <style>{SWITCH_THUMB_CSS}</style>
      <View role="main" style={styles.phone}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  phone: { flex: 1, width: '100%', maxWidth: 440, overflow: 'hidden' },
});
