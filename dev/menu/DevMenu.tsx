import { useState, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import type { DevCommand, DevSection } from './commands';
import {
  Button,
  CardHeader,
  Icon,
  Row,
  SectionTitle,
  usePalette,
  useToastSetter,
} from '../../src/components/ui';
import { SPACING } from '../../src/constants/layout';
import { useActions } from '../../src/state';
import { ModalCard } from '../ModalCard';

/** Returns a wrapper for `registerApp` that adds the menu's handle to the right edge. */
export function createMenuWrapper(sections: DevSection[]): ComponentType<PropsWithChildren> {
  return function MenuWrapper({ children }) {
    return (
      <>
        {children}
        <DevMenu sections={sections} />
      </>
    );
  };
}

function DevMenu({ sections }: { sections: DevSection[] }): ReactElement {
  const palette = usePalette();
  const actions = useActions();
  const setToast = useToastSetter();
  const [isOpen, setIsOpen] = useState(false);

  async function runCommand(command: DevCommand): Promise<void> {
    setIsOpen(false);
    const result = await command(actions);
    if (typeof result === 'string') setToast({ message: result });
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Developer menu"
        hitSlop={SPACING.sm}
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: palette.text }]}
      >
        <Icon name="construct" size={12} tone="background" />
      </Pressable>
    );
  }
  return (
    <ModalCard label="Developer menu">
      <CardHeader
        title="Developer menu"
        action={{ label: 'Close', onPress: () => setIsOpen(false) }}
      />
      <ScrollView contentContainerStyle={styles.column}>
        {sections.map(({ title, commands }) => (
          <View key={title} style={styles.column}>
            <SectionTitle>{title}</SectionTitle>
            <Row gap={SPACING.sm} shouldWrap>
              {Object.entries(commands).map(([label, command]) => (
                <Button
                  key={label}
                  label={label}
                  variant="secondary"
                  onPress={() => runCommand(command)}
                />
              ))}
            </Row>
          </View>
        ))}
      </ScrollView>
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  handle: {
    position: 'absolute',
    top: '50%',
    right: 0,
    paddingHorizontal: 3,
    paddingVertical: SPACING.lg,
    borderTopLeftRadius: SPACING.sm,
    borderBottomLeftRadius: SPACING.sm,
    opacity: 0.4,
  },
});
