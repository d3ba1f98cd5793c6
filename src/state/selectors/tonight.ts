import { createSelector } from './createSelector';
import { selectLog, selectTanState } from './history';
import { selectActivePlan } from './plan';
import { selectNightDate, selectTargetDepth } from './profile';
import { type LocalDate, recommendTonight, type TonightRecommendation } from '../../engine';
import type { NightLog, PrepItem } from '../records/schemas';
import type { AppState } from '../store/appState';

export interface Tonight {
  nightDate: LocalDate;
  recommendation: TonightRecommendation;
  log: NightLog | null;
  prep: readonly PrepItem[];
}

const NO_PREP: PrepItem[] = [];

export function selectPrep(state: AppState, nightDate: LocalDate): PrepItem[] {
  const { prepDraft } = state.device;
  const draftPrep = prepDraft?.nightDate === nightDate ? prepDraft.prep : NO_PREP;
  return selectLog(state, nightDate)?.prep ?? draftPrep;
}

const selectRecommendation = createSelector(
  [selectTanState, selectTargetDepth, selectActivePlan],
  recommendTonight,
);

export const selectTonight = createSelector(
  [
    selectNightDate,
    selectRecommendation,
    (state) => selectLog(state, state.nightDate),
    (state) => selectPrep(state, state.nightDate),
  ],
  (nightDate, recommendation, log, prep): Tonight => ({ nightDate, recommendation, log, prep }),
);
