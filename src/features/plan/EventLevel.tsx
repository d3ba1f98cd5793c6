import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DropCluster } from '../../components/DropCluster';
import { Row, RowFill, Text } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { computeLevelSeries, type LocalDate } from '../../engine';
import { formatLevel } from '../../format';
import { selectNightDate, selectTanHistory, useAppState } from '../../state';

/** The level reached on `eventDate`, which is today or earlier. */
export function EventLevel({ eventDate }: { eventDate: LocalDate }): ReactElement {
  const history = useAppState(selectTanHistory);
  const nightDate = useAppState(selectNightDate);
  const [level = 0] = computeLevelSeries(history, eventDate, eventDate, nightDate);
  return (
    <Row style={styles.row}>
      <RowFill>
        <Text variant="numeral">{formatLevel(level)}</Text>
        <Text tone="secondaryText">
          {eventDate === nightDate ? 'Your colour today' : 'Your colour on the day'}
        </Text>
      </RowFill>
      <DropCluster size={88} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: SPACING.md, marginBottom: SPACING.xs } });
