import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { selectRequiredDrops, selectSchedule } from './selectSchedule';
import { UnreachableNotice } from './UnreachableNotice';
import { Notice } from '../../components/ui';
import { formatCount } from '../../format';
import { useActionRunner } from '../../hooks/useActionRunner';
import { selectBottle, useActions, useAppState, type PlanSummary } from '../../state';

/** What needs the user's attention in an upcoming plan. */
export function PlanNotices({ plan }: { plan: PlanSummary }): ReactElement {
  const { dismissRebuildNotice } = useActions();
  const runAction = useActionRunner();
  const missedNights = useAppState(selectSchedule).filter(({ status }) => status === 'missed');
  const requiredDrops = useAppState(selectRequiredDrops);
  const { remainingDrops } = useAppState(selectBottle);
  return (
    <>
      <UnreachableNotice
        plan={plan}
        targetDepth={plan.targetDepth}
        missedNightCount={missedNights.length}
      />
      {plan.isReachable && plan.hasRebuildNotice && (
        <Notice
          icon="refresh-outline"
          title="Your plan has been updated"
          message="Your colour drifted from the plan, so the nights ahead have new counts. You’re still on track."
          action={{ label: 'Got it', onPress: () => runAction(dismissRebuildNotice) }}
        />
      )}
      {requiredDrops > remainingDrops && (
        <Notice
          icon="water-outline"
          tone="warning"
          title="Your bottle won’t last"
          message={`This plan needs ${formatCount(requiredDrops, 'drop')} and you have ${remainingDrops || 'none'} left.`}
          action={{ label: 'See your bottle', onPress: () => router.dismissTo('/bottle') }}
        />
      )}
    </>
  );
}
