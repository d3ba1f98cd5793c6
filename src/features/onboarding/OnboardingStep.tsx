import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack, IconButton, Row, Screen, ScreenTitle, Text } from '../../components/ui';
import { DARK_PALETTE, HERO_GRADIENT, HERO_PALETTE } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/layout';

const STEP_NUMBERS = [1, 2, 3, 4, 5] as const;

interface OnboardingStepProps extends PropsWithChildren {
  stepNumber: (typeof STEP_NUMBERS)[number];
  overline: string;
  title: string;
  description?: string;
  illustration?: ReactNode;
  footer: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  overline,
  title,
  description,
  illustration,
  footer,
  children,
}: OnboardingStepProps): ReactElement {
  const header = (
    <View style={styles.header}>
      <Row gap={SPACING.lg} style={styles.navigation}>
        {stepNumber > 1 && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
        <Row
          accessible
          role="img"
          aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
          gap={6}
          style={styles.progress}
        >
          {STEP_NUMBERS.map((number) => (
            <View
              key={number}
              style={[styles.segment, number <= stepNumber && styles.reachedSegment]}
            />
          ))}
        </Row>
      </Row>
      {illustration}
      <ScreenTitle overline={overline} title={title} />
      {description !== undefined && <Text tone="secondaryText">{description}</Text>}
    </View>
  );
  return (
    <Screen
      header={header}
      footer={footer}
      backdrop={
        <LinearGradient colors={[HERO_GRADIENT[1], DARK_PALETTE.background]} style={styles.glow} />
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  navigation: { minHeight: MIN_TOUCH_SIZE, marginBottom: SPACING.sm },
  progress: { flex: 1 },
  segment: { flex: 1, height: 3, borderRadius: RADII.pill, backgroundColor: HERO_PALETTE.inset },
  reachedSegment: { backgroundColor: DARK_PALETTE.accent },
  glow: { position: 'absolute', width: '100%', height: 360, opacity: 0.7 },
});
