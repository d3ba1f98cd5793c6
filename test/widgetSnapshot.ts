import type { WidgetSnapshot } from '../src/services/widgets/types';

/** Published on 10 June 2027, which is not logged yet. It covers three nights. */
export const WIDGET_SNAPSHOT: WidgetSnapshot = {
  firstNightDate: '2027-06-10',
  dropsByLogPattern: { '': 6, '0': 7, '1': 1, '00': 8, '01': 0, '10': 3, '11': 2 },
  loggedDropsByDate: { '2027-06-08': 0, '2027-06-09': 4 },
};
