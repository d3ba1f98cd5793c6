// The widget library calls components outside React, where React Compiler's cache hook throws.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { FixedText } from './FixedText';
import { formatDrops } from './formatDrops';
import { GOLD_GRADIENT, HERO_PALETTE } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/layout';
import type { LocalDate } from '../../../engine';
import type { NightStatus } from '../nightStatus';

export const LOG_CLICK_ACTION = 'LOG';

const GOLD_FILL: FlexWidgetStyle = {
  backgroundGradient: { from: GOLD_GRADIENT[0], to: GOLD_GRADIENT[1], orientation: 'LEFT_RIGHT' },
};
const TRANSLUCENT_FILL: FlexWidgetStyle = { backgroundColor: HERO_PALETTE.card };

interface ActionButtonProps {
  status: NightStatus;
  nightDate: LocalDate;
}

function getTitle(status: NightStatus): string {
  if (status.kind === 'unknown') return 'Open Tawny';
  return status.kind === 'due' ? `Log ${formatDrops(status.drops).toLowerCase()}` : '✓ Logged';
}

/** Logs the night while it is due, and otherwise opens the app. */
export function ActionButton({ status, nightDate }: ActionButtonProps): ReactElement {
  const isLogged = status.kind === 'logged';
  const title = getTitle(status);
  return (
    <FlexWidget
      clickAction={status.kind === 'due' ? LOG_CLICK_ACTION : 'OPEN_APP'}
      clickActionData={{ nightDate }}
      accessibilityLabel={isLogged ? 'Logged. Open Tawny' : title}
      style={{
        ...(isLogged ? TRANSLUCENT_FILL : GOLD_FILL),
        width: 'match_parent',
        height: 48,
        paddingHorizontal: SPACING.xs,
        borderRadius: RADII.button,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <FixedText text={title} variant="bodyStrong" tone={isLogged ? 'text' : 'onAccent'} />
    </FlexWidget>
  );
}
