import type { ReactElement } from 'react';

import { LogPanel } from './LogPanel';
import { LowBottleLine } from './LowBottleLine';
import { MirrorCheckNotice } from './MirrorCheckNotice';
import { MissedNightNotice } from './MissedNightNotice';
import { NightStripCard } from './NightStripCard';
import { PlanLink } from './PlanLink';
import { PrepCard } from './PrepCard';
import { Screen, TabHeader } from '../../components/ui';
import { formatDate } from '../../format';
import { selectNightDate, selectResolvedPlan, useAppState } from '../../state';

export function TonightScreen(): ReactElement {
  const nightDate = useAppState(selectNightDate);
  const hasPlan = useAppState((state) => selectResolvedPlan(state) !== null);
  return (
    // The key discards an unsaved count when the night rolls over.
    <Screen
      isTab
      header={<TabHeader overline={formatDate(nightDate)} title="Tonight" />}
      hero={<LogPanel key={nightDate} />}
    >
      <LowBottleLine />
      {hasPlan && <PlanLink />}
      <MissedNightNotice />
      <NightStripCard />
      <MirrorCheckNotice />
      <PrepCard />
      {!hasPlan && <PlanLink />}
    </Screen>
  );
}
