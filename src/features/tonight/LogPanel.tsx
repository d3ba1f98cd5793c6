import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectReasonText } from './selectReasonText';
import { useNightLogger } from './useNightLogger';
import { DropStepper } from '../../components/DropStepper';
import { Button, Icon, Row, Text } from '../../components/ui';
import { HERO_PALETTE } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { formatCount, formatDate } from '../../format';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { selectTonight, useAppState } from '../../state';

function describeAmount(drops: number): string {
  return drops === 0 ? 'a rest night' : formatCount(drops, 'drop');
}

export function LogPanel(): ReactElement {
  const { nightDate, recommendation, log } = useAppState(selectTonight);
  const reasonText = useAppState(selectReasonText);
  const logNight = useNightLogger();
  const runAction = useActionRunner();
  const [draftDrops, setDraftDrops] = useState<number | null>(null);
  const currentDrops = log?.drops ?? recommendation.drops;
  const drops = draftDrops ?? currentDrops;
  const isSaved = drops === log?.drops;
  const deviationText = isSaved
    ? 'Tomorrow’s count will allow for this'
    : `We suggest ${describeAmount(recommendation.drops)}`;

  async function saveDrops(): Promise<Confirmation | void> {
    const confirmation = await logNight(nightDate, drops);
    setDraftDrops(null);
    return confirmation;
  }

  return (
    <View style={styles.panel}>
      <DropStepper
        drops={drops}
        onChange={(value) => setDraftDrops(value === currentDrops ? null : value)}
      />
      <Text tone="secondaryText" align="center" style={styles.reason}>
        {drops === recommendation.drops ? reasonText : deviationText}
      </Text>
      {isSaved ? (
        <Row gap={SPACING.sm} style={styles.loggedStatus}>
          <Icon name="checkmark-circle" />
          <Text variant="bodyStrong" style={styles.loggedLabel}>
            Logged for {formatDate(nightDate, 'weekday')} night
          </Text>
        </Row>
      ) : (
        <Button
          variant="gold"
          label={`${log ? 'Change to' : 'Log'} ${describeAmount(drops)}`}
          onPress={() => runAction(saveDrops)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: SPACING.sm },
  reason: { marginTop: SPACING.sm, marginBottom: 14 },
  loggedStatus: {
    minHeight: 54,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: HERO_PALETTE.border,
    backgroundColor: HERO_PALETTE.card,
  },
  loggedLabel: { flexShrink: 1, fontSize: 16 },
});
