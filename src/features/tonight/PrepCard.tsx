import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardHeader, CheckRow, Divider, Notice, Text } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import type { LocalDate } from '../../engine';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import {
  createSelector,
  PREP_ITEMS,
  selectHabitEvents,
  selectNightDate,
  selectTonight,
  useActions,
  useAppState,
  type PrepItem,
} from '../../state';

const PREP_LABELS: Record<PrepItem, string> = {
  exfoliate: 'Exfoliate',
  shave: 'Shave',
  moisturize: 'Moisturise dry areas',
  washHands: 'Wash hands afterwards',
};

const selectHasExfoliationToday = createSelector(
  [selectHabitEvents, selectNightDate],
  (events, nightDate) =>
    events.some(({ date, type }) => date === nightDate && type === 'exfoliation'),
);

export function PrepCard(): ReactElement {
  const nightDate = useAppState(selectNightDate);
  const checkedCount = useAppState((state) => selectTonight(state).prep.length);
  return (
    <Card style={styles.card}>
      <CardHeader
        title="Prep"
        trailing={
          <Text variant="caption" tone="secondaryText">
            {checkedCount} of {PREP_ITEMS.length}
          </Text>
        }
      />
      <View>
        {PREP_ITEMS.map((item) => (
          <PrepRow key={item} item={item} nightDate={nightDate} />
        ))}
      </View>
    </Card>
  );
}

function PrepRow({ item, nightDate }: { item: PrepItem; nightDate: LocalDate }): ReactElement {
  const { haptics } = useServices();
  const { togglePrep } = useActions();
  const runAction = useActionRunner();
  const isChecked = useAppState((state) => selectTonight(state).prep.includes(item));
  return (
    <>
      <Divider />
      <CheckRow
        label={PREP_LABELS[item]}
        isChecked={isChecked}
        onToggle={() => {
          haptics.signalSelection();
          void runAction(() => togglePrep(nightDate, item));
        }}
      />
      {item === 'exfoliate' && isChecked && <ExfoliationOffer date={nightDate} />}
    </>
  );
}

/** A tick does not change the level, so the habit is a separate tap. */
function ExfoliationOffer({ date }: { date: LocalDate }): ReactElement | null {
  const { addHabit } = useActions();
  const runAction = useActionRunner();
  if (useAppState(selectHasExfoliationToday)) return null;

  async function addExfoliation(): Promise<Confirmation> {
    return {
      message: 'Exfoliation added for today',
      undo: await addHabit({ date, type: 'exfoliation' }),
    };
  }

  return (
    <View style={styles.offer}>
      <Notice
        icon="sparkles-outline"
        message="A good scrub lifts some colour too."
        action={{ label: 'Add to today’s habits', onPress: () => runAction(addExfoliation) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  offer: { marginBottom: SPACING.md },
});
