import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { describeLog } from './useNightLogger';
import { DropStepper } from '../../components/DropStepper';
import { HABIT_ICONS } from '../../components/habitIcons';
import { Button, Chip, EmptyState, goBack, Row, SectionTitle, Sheet } from '../../components/ui';
import { HABIT_LABELS } from '../../constants/labels';
import { SPACING } from '../../constants/layout';
import { HABIT_TYPES, type HabitType, type LocalDate } from '../../engine';
import { formatDate } from '../../format';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import {
  selectBackfillDates,
  selectNightDate,
  selectRecommendedDrops,
  useActions,
  useAppState,
} from '../../state';

const COVERAGE_MESSAGES = {
  initialLevel: 'Saved. Your colour is unchanged: your starting estimate already includes it.',
  levelCheck: 'Saved. Your colour is unchanged: a later mirror check already includes it.',
};

export function BackfillSheet(): ReactElement {
  const params = useLocalSearchParams<{ nightDate?: string }>();
  const dates = useAppState(selectBackfillDates);
  const initialDate = dates.find((date) => date === params.nightDate) ?? dates.at(-1);
  if (initialDate !== undefined) return <BackfillForm dates={dates} initialDate={initialDate} />;
  return (
    <Sheet title="Back-fill a night" footer={<Button label="Done" onPress={goBack} />}>
      <EmptyState
        icon="checkmark-done-outline"
        title="You’re all caught up"
        message="The last seven nights are logged. Tap one on Tonight to correct it."
      />
    </Sheet>
  );
}

interface BackfillFormProps {
  dates: readonly LocalDate[];
  initialDate: LocalDate;
}

function BackfillForm({ dates, initialDate }: BackfillFormProps): ReactElement {
  const { haptics } = useServices();
  const { backfillNight } = useActions();
  const runAction = useActionRunner();
  const tonight = useAppState(selectNightDate);
  const [nightDate, setNightDate] = useState(initialDate);
  const [habitTypes, setHabitTypes] = useState<HabitType[]>([]);
  const recommendedDrops = useAppState((state) => selectRecommendedDrops(state, nightDate));
  const [chosenDrops, setChosenDrops] = useState<number | null>(null);
  const drops = chosenDrops ?? recommendedDrops;

  function toggleHabit(type: HabitType): void {
    setHabitTypes(
      habitTypes.includes(type)
        ? habitTypes.filter((other) => other !== type)
        : [...habitTypes, type],
    );
  }

  async function saveNight(): Promise<Confirmation> {
    const { undo, coveredBy } = await backfillNight({ nightDate, drops, habitTypes });
    haptics.signalSuccess();
    goBack();
    const message = coveredBy
      ? COVERAGE_MESSAGES[coveredBy]
      : describeLog({ nightDate, drops }, tonight);
    return { message, undo };
  }

  return (
    <Sheet
      title="Back-fill a night"
      footer={
        <Button
          label={`Save ${formatDate(nightDate, 'weekday')} night`}
          onPress={() => runAction(saveNight)}
        />
      }
    >
      <SectionTitle>Which night?</SectionTitle>
      <Row role="radiogroup" aria-label="Night" gap={SPACING.sm} shouldWrap>
        {dates.map((date) => (
          <Chip
            key={date}
            role="radio"
            label={formatDate(date, 'shortWeekdayDay')}
            accessibleName={formatDate(date)}
            isSelected={date === nightDate}
            onPress={() => setNightDate(date)}
          />
        ))}
      </Row>
      <DropStepper drops={drops} onChange={setChosenDrops} />
      <SectionTitle>Anything else that day?</SectionTitle>
      <Row gap={SPACING.sm} shouldWrap>
        {HABIT_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            icon={HABIT_ICONS[type]}
            label={HABIT_LABELS[type]}
            isSelected={habitTypes.includes(type)}
            onPress={() => toggleHabit(type)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
