import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, Text } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import type { HabitType } from '../../engine';
import { selectHabitEvents, useAppState } from '../../state';

export function ImportedCounts(): ReactElement {
  return (
    <Row gap={SPACING.xxl} shouldWrap>
      <ImportedCount type="swim" noun="swim" />
      <ImportedCount type="gym" noun="workout" />
    </Row>
  );
}

function ImportedCount({ type, noun }: { type: HabitType; noun: string }): ReactElement {
  const eventCount = useAppState(selectHabitEvents).filter(
    (event) => event.source === 'health' && event.type === type,
  ).length;
  return (
    <View accessible>
      <Text variant="numeral">{eventCount}</Text>
      <Text variant="caption" tone="secondaryText">
        {eventCount === 1 ? noun : `${noun}s`} imported
      </Text>
    </View>
  );
}
