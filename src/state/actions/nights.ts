import { createHabitEvent } from './habits';
import { addDays, BACKFILL_NIGHT_COUNT, type HabitType, type LocalDate } from '../../engine';
import { assertDrops, assertInput, assertNotFuture } from '../inputRules';
import { NIGHT_LOGS } from '../records/collections';
import { type LogSource, type NightLog, PREP_ITEMS, type PrepItem } from '../records/schemas';
import { selectActiveBottle } from '../selectors/bottle';
import {
  selectBackfillDates,
  selectHabitEvents,
  selectLevelChecks,
  selectLog,
  selectTanState,
} from '../selectors/history';
import { selectProfile } from '../selectors/profile';
import { selectPrep } from '../selectors/tonight';
import type { ActionContext, Undo } from '../store/actionContext';
import type { AppState } from '../store/appState';
import type { Transaction } from '../store/Transaction';

export interface BackfillInput {
  nightDate: LocalDate;
  drops: number;
  /** A type that the date already has is not added again. */
  habitTypes: readonly HabitType[];
}

export interface BackfillResult {
  undo: Undo;
  /** What already accounts for the night, when it left the level unchanged. */
  coveredBy: 'initialLevel' | 'levelCheck' | null;
}

/** A Log tap outside the app. A notification's tap has the source `app`. */
export interface LogTap {
  nightDate: LocalDate;
  drops: number;
  source: LogSource;
  loggedAt: number;
}

export interface NightActions {
  /** Creates the night's log, or corrects the drops of an existing one of any age. */
  logNight(nightDate: LocalDate, drops: number): Promise<Undo | null>;
  deleteNight(nightDate: LocalDate): Promise<Undo | null>;
  backfillNight(input: BackfillInput): Promise<BackfillResult>;
  togglePrep(nightDate: LocalDate, item: PrepItem): Promise<void>;
  /** Resolves to whether it created a log. It never replaces a log or a later deletion. */
  createLogIfAbsent(tap: LogTap): Promise<boolean>;
}

function findCoverage(
  previous: AppState,
  next: AppState,
  { nightDate, drops }: BackfillInput,
): BackfillResult['coveredBy'] {
  const isLevelChanged = selectTanState(previous).level !== selectTanState(next).level;
  const isDeveloping = nightDate === addDays(next.nightDate, -1);
  if (drops === 0 || isLevelChanged || isDeveloping) return null;
  if (selectLevelChecks(next).some((check) => check.date > nightDate)) return 'levelCheck';
  return nightDate < selectProfile(next).startDate ? 'initialLevel' : null;
}

export function createNightActions(context: ActionContext): NightActions {
  const { services, transact, transactWithUndo, createUndo } = context;

  function createLog(
    transaction: Transaction,
    { nightDate, drops, source }: Pick<NightLog, 'nightDate' | 'drops' | 'source'>,
  ): void {
    const { state, now } = transaction;
    transaction.requireProfile();
    assertNotFuture(nightDate, state.nightDate);
    assertInput(
      nightDate === state.nightDate || selectBackfillDates(state).includes(nightDate),
      `Only the last ${BACKFILL_NIGHT_COUNT} nights can be added.`,
    );
    transaction.putRecord(NIGHT_LOGS, {
      id: services.idGenerator.createId(),
      nightDate,
      drops,
      source,
      prep: selectPrep(state, nightDate),
      // The log follows the start of the active bottle, even if the clock went back.
      createdAt: Math.max(now, selectActiveBottle(state).startedAt),
    });
  }

  return {
    logNight: (nightDate, drops) =>
      transactWithUndo((transaction) => {
        assertDrops(drops);
        const log = selectLog(transaction.state, nightDate);
        if (log) transaction.putRecord(NIGHT_LOGS, { ...log, drops });
        else createLog(transaction, { nightDate, drops, source: 'app' });
      }),

    deleteNight: (nightDate) =>
      transactWithUndo((transaction) => transaction.deleteRecord(NIGHT_LOGS, nightDate)),

    backfillNight: (input) =>
      transact((transaction) => {
        const { nightDate, drops, habitTypes } = input;
        const previous = transaction.state;
        assertDrops(drops);
        assertInput(nightDate !== previous.nightDate, 'Choose a night before tonight.');
        assertInput(!selectLog(previous, nightDate), 'That night is already logged.');
        createLog(transaction, { nightDate, drops, source: 'backfill' });

        const events = selectHabitEvents(previous).filter((event) => event.date === nightDate);
        for (const type of new Set(habitTypes)) {
          if (events.some((event) => event.type === type)) continue;
          createHabitEvent(context, transaction, { date: nightDate, type });
        }
        return {
          undo: createUndo(transaction),
          coveredBy: findCoverage(previous, transaction.state, input),
        };
      }),

    togglePrep: (nightDate, toggledItem) =>
      transact((transaction) => {
        const { state } = transaction;
        assertNotFuture(nightDate, state.nightDate);
        const previousPrep = selectPrep(state, nightDate);
        const prep = PREP_ITEMS.filter(
          (item) => previousPrep.includes(item) !== (item === toggledItem),
        );
        // The draft keeps the ticks if the log is undone or deleted.
        transaction.updateDevice({ prepDraft: { nightDate, prep } });
        const log = selectLog(state, nightDate);
        if (log) transaction.putRecord(NIGHT_LOGS, { ...log, prep });
      }),

    createLogIfAbsent: ({ nightDate, drops, source, loggedAt }) =>
      transact((transaction) => {
        assertDrops(drops);
        const { state, now } = transaction;
        const { profile, resetAt } = state.records;
        // A resetAt in the future came from a fast clock, and does not date the delete-all.
        const precedesReset = loggedAt < resetAt && resetAt <= now;
        if (!profile || precedesReset || selectLog(state, nightDate)) return false;
        const tombstone = transaction.findRevision(NIGHT_LOGS, nightDate);
        if (tombstone && tombstone.updatedAt >= loggedAt) return false;

        const id = services.idGenerator.createId();
        const prep = selectPrep(state, nightDate);
        const log = { id, nightDate, drops, source, prep, createdAt: loggedAt };
        transaction.putRecord(NIGHT_LOGS, log, Math.max(loggedAt, resetAt));
        return true;
      }),
  };
}
