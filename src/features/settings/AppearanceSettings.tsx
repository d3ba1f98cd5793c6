import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Row, SectionTitle, type IconName } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { useActionRunner } from '../../hooks/useActionRunner';
import {
  APPEARANCES,
  selectAppearance,
  useActions,
  useAppState,
  type Appearance,
} from '../../state';

const OPTIONS: Record<Appearance, { label: string; icon: IconName }> = {
  auto: { label: 'Auto', icon: 'contrast-outline' },
  light: { label: 'Light', icon: 'sunny-outline' },
  dark: { label: 'Dark', icon: 'moon-outline' },
};

export function AppearanceSettings(): ReactElement {
  const selectedAppearance = useAppState(selectAppearance);
  const { setAppearance } = useActions();
  const runAction = useActionRunner();
  return (
    <View style={styles.section}>
      <SectionTitle>Appearance</SectionTitle>
      <Row role="radiogroup" aria-label="Appearance" gap={SPACING.sm} shouldWrap>
        {APPEARANCES.map((appearance) => (
          <View key={appearance} style={styles.option}>
            <Chip
              role="radio"
              {...OPTIONS[appearance]}
              isSelected={appearance === selectedAppearance}
              onPress={() => runAction(() => setAppearance(appearance))}
            />
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm }, option: { flexGrow: 1 } });
