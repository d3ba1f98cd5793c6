import type { ReactElement } from 'react';

import { LogPanel } from './LogPanel';
import { LowBottleLine } from './LowBottleLine';
import { NightStripCard } from './NightStripCard';
import { PlanLink } from './PlanLink';
import { PrepCard } from './PrepCard';
import { PromptNotice } from './PromptNotice';
import { selectRecentPlan } from './selectRecentPlan';
import { Screen, TabHeader } from '../../components/ui';
import { formatDate } from '../../format';
import { selectNightDate, useAppState } from '../../state';

export function TonightScreen(): ReactElement {
  const nightDate = useAppState(selectNightDate);
  const hasPlan = useAppState((state) => selectRecentPlan(state) !== null);
  return (
    // The key discards an unsaved count when the night rolls over.
    <Screen
      isTab
      header={<TabHeader overline={formatDate(nightDate)} title="Tonight" />}
      hero={<LogPanel key={nightDate} />}
    >
      <LowBottleLine />
      {hasPlan && <PlanLink />}
      <PromptNotice />
      <NightStripCard />
      <PrepCard />
      {!hasPlan && <PlanLink />}
    </Screen>
  );
}
