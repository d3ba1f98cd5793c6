import type { ReactElement } from 'react';

import { Notice } from '../../components/ui';
import { formatCount } from '../../format';
import { selectTanState, useAppState } from '../../state';

/** The fit is not precise enough to report in smaller steps. */
const PERCENT_STEP = 10;

function describeResponse(responseFactor: number): string {
  const percent = Math.round(((responseFactor - 1) * 100) / PERCENT_STEP) * PERCENT_STEP;
  if (percent === 0)
    return 'The drops take on you much as we expected, so your counts barely change.';
  return percent > 0
    ? `Each drop gives you about ${percent}% more colour than we first assumed, so your counts are lower.`
    : `Each drop gives you about ${-percent}% less colour than we first assumed, so your counts are higher.`;
}

/** Describes the fitted `responseFactor`. */
export function ResponseNotice(): ReactElement {
  const { responseFactor, fittedCheckCount } = useAppState(selectTanState);
  if (fittedCheckCount === 0) {
    return (
      <Notice
        icon="eye-outline"
        title="Your colour is an estimate"
        message="A weekly mirror check lets your counts learn how the drops take on you."
      />
    );
  }
  return (
    <Notice
      icon="eye-outline"
      title={`Learned from ${formatCount(fittedCheckCount, 'mirror check')}`}
      message={describeResponse(responseFactor)}
    />
  );
}
