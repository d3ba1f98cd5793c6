import { createRandom } from './createRandom';
import {
  addDays,
  computeTanState,
  DEFAULT_CAPACITY_DROPS,
  getInstantOnNight,
  HABIT_TYPES,
  type HabitType,
  listDates,
  type LocalDate,
  MAX_GAUGE_LEVEL,
  recommendDrops,
  type DayState,
} from '../src/engine';
import { summarizeHabits } from '../src/engine/habits';
import { advanceDay } from '../src/engine/level';
import { createInitialBottle } from '../src/state/records/createInitialBottle';
import {
  createEmptyRecords,
  PREP_ITEMS,
  type PrepItem,
  type Profile,
  type SyncedRecords,
} from '../src/state/records/schemas';

const MISSED_NIGHT_PROBABILITY = 0.15;
const CHECK_PROBABILITY = 0.1;
const HABIT_PROBABILITIES: Record<HabitType, number> = {
  hotShower: 0.4,
  gym: 0.3,
  swim: 0.1,
  exfoliation: 0.1,
};
const PREP_PROBABILITIES: Record<PrepItem, number> = {
  exfoliate: 0.1,
  shave: 0.2,
  moisturize: 0.6,
  washHands: 0.8,
};

function getEveningTime(date: LocalDate): number {
  return getInstantOnNight(date, '21:00').getTime();
}

/** A user who onboarded `nightCount` nights before `nightDate`, and has not logged it yet. */
export function createSampleRecords(
  nightCount: number,
  nightDate: LocalDate,
  seed = 1,
): SyncedRecords {
  const getRandom = createRandom(seed);
  let idCount = 0;
  function createId(): string {
    const prefix = (seed >>> 0).toString(16).padStart(8, '0');
    return `${prefix}-5a5a-4000-8000-${String(idCount++).padStart(12, '0')}`;
  }

  const startDate = addDays(nightDate, -nightCount);
  const createdAt = getInstantOnNight(startDate, '06:00').getTime();
  const profile: Profile = {
    id: createId(),
    targetDepth: 3,
    initialLevel: 0,
    capacityDefault: DEFAULT_CAPACITY_DROPS,
    reminderTime: null,
    startDate,
    responseResetDate: null,
    createdAt,
    updatedAt: createdAt,
  };
  const records = { ...createEmptyRecords(), profile, bottles: [createInitialBottle(profile)] };
  let remainingDrops = DEFAULT_CAPACITY_DROPS;
  let day: DayState = computeTanState({ ...profile, ...records }, startDate);

  for (const date of listDates(startDate, nightCount)) {
    const time = getEveningTime(date);
    const revision = { updatedAt: time, deletedAt: null };

    if (date > startDate && getRandom() < CHECK_PROBABILITY) {
      day.level = Math.min(MAX_GAUGE_LEVEL, Math.round(day.level * 2) / 2);
      records.levelChecks.push({ date, level: day.level, isExternal: false, ...revision });
    }

    const events = HABIT_TYPES.filter((type) => getRandom() < HABIT_PROBABILITIES[type]).map(
      (type) => ({ id: createId(), date, type, source: 'manual' as const, ...revision }),
    );
    records.habitEvents.push(...events);
    day.fadeRate = summarizeHabits(events, date).fadeRate;

    const isMissed = getRandom() < MISSED_NIGHT_PROBABILITY;
    const drops = isMissed ? 0 : recommendDrops(day, profile.targetDepth).drops;
    day = advanceDay(day, drops);
    if (isMissed) continue;

    if (drops > remainingDrops) {
      remainingDrops = DEFAULT_CAPACITY_DROPS;
      const bottle = createInitialBottle({ ...profile, createdAt: time, startDate: date });
      records.bottles.push({ ...bottle, id: createId(), isInitial: false });
    }
    remainingDrops -= drops;
    records.nightLogs.push({
      id: createId(),
      nightDate: date,
      drops,
      source: 'app',
      prep: PREP_ITEMS.filter((item) => getRandom() < PREP_PROBABILITIES[item]),
      createdAt: time,
      ...revision,
    });
  }
  return records;
}
