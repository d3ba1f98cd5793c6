// The widget library calls components outside React, where React Compiler's cache hook throws.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { ActionButton } from './ActionButton';
import { FixedText } from './FixedText';
import { formatDrops } from './formatDrops';
import { NightStrip } from './NightStrip';
import { HERO_GRADIENT } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/layout';
import { TEXT_STYLES } from '../../../constants/typography';
import type { LocalDate } from '../../../engine';
import { getNightStatus, type NightStatus } from '../nightStatus';
import type { WidgetSnapshot } from '../types';

// The library calls these components as plain functions. They cannot use hooks or fragments, and
// cannot return null.

const MIN_WIDE_WIDTH = 260;
const MIN_STRIP_HEIGHT = 130;
const MIN_NUMERAL_HEIGHT = 170;

interface TonightWidgetProps {
  snapshot: WidgetSnapshot | null;
  nightDate: LocalDate;
  /** In dp. */
  width: number;
  height: number;
}

interface HeadlineProps {
  status: NightStatus;
  isCompact: boolean;
}

function Headline({ status, isCompact }: HeadlineProps): ReactElement {
  if (status.kind === 'unknown') return <FixedText text="No count" variant="heading" />;
  if (isCompact || status.drops === 0) {
    return <FixedText text={formatDrops(status.drops)} variant={isCompact ? 'heading' : 'title'} />;
  }
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
      <FixedText text={String(status.drops)} variant="numeral" />
      <FixedText
        text={status.drops === 1 ? 'drop' : 'drops'}
        variant="bodyStrong"
        tone="secondaryText"
        style={{ paddingLeft: SPACING.xs, paddingTop: SPACING.xxl }}
      />
    </FlexWidget>
  );
}

function getSpokenSummary(status: NightStatus): string {
  if (status.kind === 'unknown') return 'Open Tawny to get tonight’s drops';
  return `Tonight: ${formatDrops(status.drops)}, ${status.kind === 'due' ? 'not logged' : 'logged'}`;
}

export function TonightWidget({
  snapshot,
  nightDate,
  width,
  height,
}: TonightWidgetProps): ReactElement {
  const status = getNightStatus(snapshot, nightDate);
  const isWide = width >= MIN_WIDE_WIDTH;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={getSpokenSummary(status)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: SPACING.md,
        borderRadius: RADII.card,
        backgroundGradient: { from: HERO_GRADIENT[0], to: HERO_GRADIENT[2], orientation: 'TL_BR' },
      }}
    >
      <FlexWidget
        style={{ flex: 1, width: 'match_parent', flexDirection: isWide ? 'row' : 'column' }}
      >
        <FlexWidget style={{ flex: 1 }}>
          <FixedText
            text="TONIGHT"
            variant="overline"
            tone="secondaryText"
            style={{ letterSpacing: TEXT_STYLES.overline.letterSpacing }}
          />
          <Headline status={status} isCompact={height < MIN_NUMERAL_HEIGHT} />
        </FlexWidget>
        <FlexWidget style={{ width: isWide ? 124 : 'match_parent' }}>
          <ActionButton status={status} nightDate={nightDate} />
        </FlexWidget>
      </FlexWidget>
      {snapshot && isWide && height >= MIN_STRIP_HEIGHT && (
        <NightStrip nightDate={nightDate} loggedDropsByDate={snapshot.loggedDropsByDate} />
      )}
    </FlexWidget>
  );
}
