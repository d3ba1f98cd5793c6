import { addDays, computeTanState } from '../../src/engine';
import type {
  DatedHabit,
  HabitType,
  LocalDate,
  LoggedNight,
  TanHistory,
  TanState,
} from '../../src/engine';

const START_DATE = '2027-06-10';

/** The date `nightIndex` days after the start date of every test history. */
export function getDate(nightIndex: number): LocalDate {
  return addDays(START_DATE, nightIndex);
}

export function createLogs(dropsByNightIndex: Record<number, number>): LoggedNight[] {
  return Object.entries(dropsByNightIndex).map(([index, drops]) => ({
    nightDate: getDate(Number(index)),
    drops,
  }));
}

export function createHabits(type: HabitType, nightIndexes: number[]): DatedHabit[] {
  return nightIndexes.map((index) => ({ date: getDate(index), type }));
}

export function createHistory(overrides: Partial<TanHistory> = {}): TanHistory {
  return {
    startDate: START_DATE,
    initialLevel: 0,
    nightLogs: [],
    habitEvents: [],
    levelChecks: [],
    ...overrides,
  };
}

export function createState(overrides: Partial<TanHistory> = {}, nightIndex = 0): TanState {
  return computeTanState(createHistory(overrides), getDate(nightIndex));
}

export function removeLog(history: TanHistory, nightDate: LocalDate): TanHistory {
  return { ...history, nightLogs: history.nightLogs.filter((log) => log.nightDate !== nightDate) };
}

export function setLog(history: TanHistory, nightDate: LocalDate, drops: number): TanHistory {
  const { nightLogs } = removeLog(history, nightDate);
  return { ...history, nightLogs: [...nightLogs, { nightDate, drops }] };
}
