import { DEFAULT_CAPACITY_DROPS, type Depth, type LocalDate } from '../../engine';
import type { Appearance } from '../records/deviceState';
import type { Profile } from '../records/schemas';
import type { AppState } from '../store/appState';

const DEFAULT_PROFILE: Profile = {
  id: '',
  targetDepth: 2,
  initialLevel: 0,
  capacityDefault: DEFAULT_CAPACITY_DROPS,
  reminderTime: null,
  startDate: '1970-01-01',
  responseResetDate: null,
  createdAt: 0,
  updatedAt: 0,
};

export function selectNightDate(state: AppState): LocalDate {
  return state.nightDate;
}

export function selectIsOnboarded(state: AppState): boolean {
  return state.records.profile !== null;
}

/** Returns defaults before onboarding: mounted screens still select after a delete-all. */
export function selectProfile(state: AppState): Profile {
  return state.records.profile ?? DEFAULT_PROFILE;
}

export function selectTargetDepth(state: AppState): Depth {
  return selectProfile(state).targetDepth;
}

export function selectAppearance(state: AppState): Appearance {
  return state.device.appearance;
}
