import type { Depth, HabitType } from '../engine';

export const DEPTH_NAMES: Record<Depth, string> = {
  1: 'Hint',
  2: 'Honey',
  3: 'Amber',
  4: 'Bronze',
};

export const DEPTH_DESCRIPTIONS: Record<Depth, string> = {
  1: 'Just back from a weekend away',
  2: 'A warm, everyday glow',
  3: 'Clearly bronzed',
  4: 'The deepest the drops go',
};

export const HABIT_LABELS: Record<HabitType, string> = {
  hotShower: 'Hot shower',
  gym: 'Gym',
  swim: 'Swim',
  exfoliation: 'Exfoliation',
};

export const SUN_NOTICE =
  'Self-tan colours only the skin’s surface and gives no UV protection. You still need sunscreen.';

export const CAPACITY_HINT = 'A 30 ml bottle holds about 600 drops.';

/** The personal cloud's switch, by the kind of cloud store. */
export const CLOUD_LABELS = {
  sync: {
    title: 'Sync with iCloud',
    subtitle: 'Keeps your log in your own iCloud, ready for a new phone',
  },
  backup: {
    title: 'Back up with Android',
    subtitle: 'Keeps your log in your own Android backup, ready for a new phone',
  },
};
