import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, Row } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { SECTIONS, type Section } from '../../data/articles';

interface SectionFilterProps {
  /** `null` is every section. */
  value: Section | null;
  onChange(section: Section | null): void;
}

export function SectionFilter({ value, onChange }: SectionFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <Row role="radiogroup" aria-label="Section" gap={SPACING.sm} style={styles.chips}>
        {[null, ...SECTIONS].map((section) => (
          <Chip
            key={section ?? 'All'}
            role="radio"
            label={section ?? 'All'}
            isSelected={section === value}
            onPress={() => onChange(section)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen, through its padding.
  scrollView: { marginHorizontal: -SPACING.xl },
  chips: { paddingHorizontal: SPACING.xl },
});
