import { getNightStatus } from './nightStatus';
import type { WidgetTap } from './types';
import { WIDGET_SNAPSHOT } from '../../../test/widgetSnapshot';

function createTap(nightDate: string): WidgetTap {
  return { nightDate, drops: 6, source: 'widget', loggedAt: 0 };
}

it('looks up the count by the pattern of logged and missed nights', () => {
  const status = getNightStatus(WIDGET_SNAPSHOT, '2027-06-12', [createTap('2027-06-10')]);
  expect(status).toEqual({ kind: 'due', drops: 3 });
});

it('treats a log of 0 drops as logged', () => {
  expect(getNightStatus(WIDGET_SNAPSHOT, '2027-06-08')).toEqual({ kind: 'logged', drops: 0 });
});

it('prefers the app’s log to a tap', () => {
  const status = getNightStatus(WIDGET_SNAPSHOT, '2027-06-09', [createTap('2027-06-09')]);
  expect(status).toEqual({ kind: 'logged', drops: 4 });
});

it.each(['2027-06-07', '2027-06-13'])('has no count for %s, outside the snapshot', (nightDate) => {
  expect(getNightStatus(WIDGET_SNAPSHOT, nightDate)).toEqual({ kind: 'unknown' });
});
