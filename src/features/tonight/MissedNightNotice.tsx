import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '../../components/ui';
import { addDays, type LocalDate } from '../../engine';
import { selectLog, selectProfile, useAppState, type AppState } from '../../state';

function selectMissedNightDate(state: AppState): LocalDate | null {
  const lastNightDate = addDays(state.nightDate, -1);
  const isMissed =
    lastNightDate >= selectProfile(state).startDate && !selectLog(state, lastNightDate);
  return isMissed && !selectLog(state, state.nightDate) ? lastNightDate : null;
}

export function MissedNightNotice(): ReactElement | null {
  const missedNightDate = useAppState(selectMissedNightDate);
  if (missedNightDate === null) return null;
  return (
    <Notice
      icon="moon-outline"
      message="Last night isn’t logged. If you used drops, add them so tonight’s count is right."
      action={{
        label: 'Back-fill last night',
        onPress: () => router.navigate(`/backfill?nightDate=${missedNightDate}`),
      }}
    />
  );
}
