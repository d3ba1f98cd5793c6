import type { ReactElement } from 'react';

import { Notice } from '../../components/ui';
import { DEPTH_NAMES } from '../../constants/labels';
import type { BuiltPlan, Depth } from '../../engine';
import { formatCount, formatLevel } from '../../format';

interface UnreachableNoticeProps {
  plan: BuiltPlan;
  targetDepth: Depth;
  missedNightCount?: number;
}

function describeCause({ plan, targetDepth, missedNightCount }: UnreachableNoticeProps): string {
  const depthName = DEPTH_NAMES[targetDepth];
  if (plan.unreachableReason === 'tooDark') {
    return `Your colour is too deep to fade to ${depthName} in time. Gentle exfoliating will help it along.`;
  }
  return missedNightCount
    ? `After ${formatCount(missedNightCount, 'missed night')}, there isn’t time to build to ${depthName}. Forgot to log? Tap a night to add it.`
    : `There aren’t enough nights to build to ${depthName}. This plan gets you as close as it can.`;
}

export function UnreachableNotice(props: UnreachableNoticeProps): ReactElement | null {
  if (props.plan.isReachable) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="warning"
      title={`Target not reachable; peak will be ${formatLevel(props.plan.eventLevel)}`}
      message={describeCause(props)}
    />
  );
}
