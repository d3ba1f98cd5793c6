import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drop } from '../../components/Drop';
import { Text, Touchable, usePalette } from '../../components/ui';
import { HALF_STEP_COLORS } from '../../constants/colors';
import { DEPTH_DESCRIPTIONS, DEPTH_NAMES } from '../../constants/labels';
import { RADII, SPACING } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { DEPTHS } from '../../engine';

interface LevelOption {
  level: number;
  label: string;
  description: string;
  /** `null` for no colour. */
  color: string | null;
}

function describeHalfStep(level: number): string {
  const lowerDepth = DEPTHS.find((depth) => depth === Math.floor(level));
  const upperDepth = DEPTHS.find((depth) => depth === Math.ceil(level));
  if (!lowerDepth) return 'Barely there';
  if (!upperDepth) return `Deeper than ${DEPTH_NAMES[lowerDepth]}`;
  return `Between ${DEPTH_NAMES[lowerDepth]} and ${DEPTH_NAMES[upperDepth]}`;
}

function createOption(color: string, index: number): LevelOption {
  const level = (index + 1) / 2;
  const depth = DEPTHS.find((candidate) => candidate === level);
  return depth
    ? { level, color, label: DEPTH_NAMES[depth], description: DEPTH_DESCRIPTIONS[depth] }
    : { level, color, label: '', description: describeHalfStep(level) };
}

const LEVEL_OPTIONS: LevelOption[] = [
  { level: 0, color: null, label: 'None', description: 'Just my own skin tone' },
  ...HALF_STEP_COLORS.map(createOption),
];

interface SwatchProps {
  option: LevelOption;
  isSelected: boolean;
  onSelect(): void;
}

function Swatch({ option, isSelected, onSelect }: SwatchProps): ReactElement {
  const { accent, card, secondaryText } = usePalette();
  const { level, label, description, color } = option;
  return (
    <Touchable
      role="radio"
      aria-label={`${level}, ${label || description}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.swatch, { backgroundColor: card, borderColor: isSelected ? accent : card }]}
    >
      <Drop width={27} color={color ?? secondaryText} isOutlined={color === null} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.level}>
        {level}
      </Text>
      <Text
        tone="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface LevelPickerProps {
  value: number | null;
  onChange(level: number): void;
}

/** The depth swatches in half steps, above a description of the chosen one. */
export function LevelPicker({ value, onChange }: LevelPickerProps): ReactElement {
  const selectedOption = LEVEL_OPTIONS.find(({ level }) => level === value);
  return (
    <>
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {LEVEL_OPTIONS.map((option) => (
          <Swatch
            key={option.level}
            option={option}
            isSelected={option === selectedOption}
            onSelect={() => onChange(option.level)}
          />
        ))}
      </View>
      <Text variant="bodyStrong" tone={selectedOption ? 'accent' : 'secondaryText'} align="center">
        {selectedOption?.description ?? 'Tap the closest match'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 6 },
  swatch: {
    width: '18.8%',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.tile,
  },
  level: { marginTop: 2 },
  label: { fontSize: 12, lineHeight: 16 },
});
