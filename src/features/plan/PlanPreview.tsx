import type { ReactElement } from 'react';

import { UnreachableNotice } from './UnreachableNotice';
import { Notice } from '../../components/ui';
import { DEPTH_NAMES } from '../../constants/labels';
import { buildPlan } from '../../engine';
import { formatCount } from '../../format';
import { selectTanState, selectTargetDepth, useAppState, type PlanInput } from '../../state';

/** The outcome of a plan that is not saved yet. */
export function PlanPreview({ eventDate, targetDepth }: PlanInput): ReactElement {
  const tanState = useAppState(selectTanState);
  const everydayDepth = useAppState(selectTargetDepth);
  const plan = buildPlan(tanState, { eventDate, targetDepth, everydayDepth });
  if (!plan.isReachable) return <UnreachableNotice plan={plan} targetDepth={targetDepth} />;

  const totalDrops = plan.nights.reduce((sum, { drops }) => sum + drops, 0);
  return (
    <Notice
      icon="checkmark-circle-outline"
      tone="success"
      title={`${DEPTH_NAMES[targetDepth]} is within reach`}
      message={
        totalDrops === 0
          ? 'No drops needed: your colour will fade to it.'
          : `${formatCount(totalDrops, 'drop')} over ${formatCount(plan.nights.length, 'night')}, then a night to develop.`
      }
    />
  );
}
