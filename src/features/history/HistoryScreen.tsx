import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CalendarCard } from './CalendarCard';
import { DayCard } from './DayCard';
import { useHistoryDays } from './historyDays';
import { getMonth } from './months';
import { MonthSummaryCard } from './MonthSummaryCard';
import { CHART_SCREEN_OPTIONS } from '../../components/LevelChart';
import { StackScreen } from '../../components/ui';
import { selectNightDate, useAppState } from '../../state';

export function HistoryScreen(): ReactElement {
  const nightDate = useAppState(selectNightDate);
  const [chosenDate, setChosenDate] = useState(nightDate);
  // A westward time-zone change can move `nightDate` back while the screen is open.
  const selectedDate = chosenDate < nightDate ? chosenDate : nightDate;
  const month = getMonth(selectedDate);
  const days = useHistoryDays(month);
  const selectedDay = days.find(({ date }) => date === selectedDate);
  const todayAction = { label: 'Today', onPress: () => setChosenDate(nightDate) };
  return (
    <StackScreen title="History" action={month === getMonth(nightDate) ? undefined : todayAction}>
      <Stack.Screen options={CHART_SCREEN_OPTIONS} />
      <CalendarCard days={days} selectedDate={selectedDate} onSelect={setChosenDate} />
      {selectedDay && <DayCard day={selectedDay} />}
      <MonthSummaryCard month={month} days={days} />
    </StackScreen>
  );
}
