// The widget library calls components outside React, where React Compiler's cache hook throws.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import { FixedText } from './FixedText';
import { HERO_PALETTE } from '../../../constants/colors';
import { DROP_PATH } from '../../../constants/shapes';
import { addDays, listDates, type LocalDate } from '../../../engine';
import { formatDate } from '../../../format';
import { STRIP_NIGHT_COUNT } from '../types';

const DROP_SIZE = { width: 27, height: 36 };

interface NightStripProps {
  nightDate: LocalDate;
  loggedDropsByDate: Record<LocalDate, number>;
}

function createDropSvg(drops: number | undefined): string {
  const paint =
    drops === undefined
      ? `fill="none" stroke="${HERO_PALETTE.secondaryText}" stroke-width="0.9" stroke-dasharray="2.2 2.2"`
      : `fill="${HERO_PALETTE.accent}" fill-opacity="${drops === 0 ? 0.12 : 1}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 32"><path d="${DROP_PATH}" ${paint}/></svg>`;
}

export function NightStrip({ nightDate, loggedDropsByDate }: NightStripProps): ReactElement {
  const dates = listDates(addDays(nightDate, 1 - STRIP_NIGHT_COUNT), STRIP_NIGHT_COUNT);
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row' }}>
      {dates.map((date) => {
        const drops = loggedDropsByDate[date];
        return (
          <FlexWidget key={date} style={{ flex: 1, width: 0, alignItems: 'center' }}>
            <OverlapWidget style={DROP_SIZE}>
              <SvgWidget svg={createDropSvg(drops)} style={DROP_SIZE} />
              {drops !== undefined && (
                <FixedText
                  text={String(drops)}
                  variant="captionStrong"
                  tone={drops === 0 ? 'text' : 'onAccent'}
                  style={{ width: 'match_parent', paddingTop: 13, textAlign: 'center' }}
                />
              )}
            </OverlapWidget>
            <FixedText
              text={formatDate(date, 'shortWeekday')}
              variant="overline"
              tone={date === nightDate ? 'text' : 'secondaryText'}
            />
          </FlexWidget>
        );
      })}
    </FlexWidget>
  );
}
