import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '../../components/ui';
import { addDays, countDaysBetween, listDates } from '../../engine';
import {
  selectLevelChecks,
  selectLog,
  selectProfile,
  useAppState,
  type AppState,
} from '../../state';

const CHECK_INTERVAL_DAYS = 7;
/** This many consecutive nights without a log are a break. */
const BREAK_NIGHT_COUNT = 4;

function selectIsLevelCheckDue(state: AppState): boolean {
  // Onboarding's estimate counts as the first check.
  const lastCheckDate = selectLevelChecks(state).at(-1)?.date ?? selectProfile(state).startDate;
  const daysSinceCheck = countDaysBetween(lastCheckDate, state.nightDate);
  if (daysSinceCheck > CHECK_INTERVAL_DAYS) return true;

  const recentDates = listDates(addDays(state.nightDate, -BREAK_NIGHT_COUNT), BREAK_NIGHT_COUNT);
  return (
    daysSinceCheck >= BREAK_NIGHT_COUNT && recentDates.every((date) => !selectLog(state, date))
  );
}

export function MirrorCheckNotice(): ReactElement | null {
  if (!useAppState(selectIsLevelCheckDue)) return null;
  return (
    <Notice
      icon="eye-outline"
      title="How does your colour look?"
      message="A quick look now and then keeps your counts true to your skin."
      action={{
        label: 'Check against the mirror',
        onPress: () => router.navigate('/mirror-check'),
      }}
    />
  );
}
