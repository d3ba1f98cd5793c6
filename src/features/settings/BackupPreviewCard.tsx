import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup, ListRow, Row, RowFill, Text } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { formatDate } from '../../format';
import type { BackupPreview, PickedBackup } from '../../state';

function describeDateRange({ firstNightDate, lastNightDate }: BackupPreview): string | undefined {
  if (firstNightDate === null || lastNightDate === null) return undefined;
  const dates = new Set([firstNightDate, lastNightDate]);
  return Array.from(dates, (date) => formatDate(date, 'withYear')).join(' to ');
}

export function BackupPreviewCard({ backup }: { backup: PickedBackup }): ReactElement {
  const { fileName, preview } = backup;
  const countsByLabel = {
    Nights: preview.nightCount,
    Habits: preview.habitCount,
    'Mirror checks': preview.checkCount,
    Bottles: preview.bottleCount,
    Plans: preview.planCount,
  };
  return (
    <ListGroup>
      <ListRow icon="document-outline" title={fileName} subtitle={describeDateRange(preview)} />
      {Object.entries(countsByLabel).map(([label, count]) => (
        <Row key={label} accessible style={styles.row}>
          <RowFill>
            <Text>{label}</Text>
          </RowFill>
          <Text variant="heading">{count.toLocaleString('en-GB')}</Text>
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });
