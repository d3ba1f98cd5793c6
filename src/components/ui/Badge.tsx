import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { usePalette, type Tone } from './palette';
import { Row } from './Row';
import { Text } from './Text';
import { RADII, SPACING } from '../../constants/layout';

interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Badge({ label, icon, tone }: BadgeProps): ReactElement {
  return (
    <Row gap={SPACING.xs} style={[styles.badge, { borderColor: usePalette()[tone] }]}>
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
