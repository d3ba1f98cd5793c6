import type { Article } from './types';
import { HABIT_LABELS } from '../../constants/labels';
import { BASE_FADE_RATE, HABIT_FADE_RATES, HABIT_TYPES } from '../../engine';
import { formatPercent } from '../../format';

const HABIT_ROWS = HABIT_TYPES.map(
  (type) => `| ${HABIT_LABELS[type]} | ${formatPercent(HABIT_FADE_RATES[type])} |`,
).join('\n');

export const FADING_ARTICLES: readonly Article[] = [
  {
    id: 'why-it-fades',
    section: 'Fading',
    icon: 'trending-down-outline',
    title: 'Where your colour goes',
    summary: 'It doesn’t wash off. It leaves with the skin it is on.',
    body: `
Self-tan sits in the outermost cells of your skin, and those cells are always being shed. Brands usually say that one application lasts three to seven days. Yours may be shorter or longer.

## What Tawny assumes

Each day takes ${formatPercent(BASE_FADE_RATE)} of the colour you have, so a deep tan needs more upkeep than a light one. Every habit you add takes a little extra that day.

| Habit | Extra fade |
| --- | --- |
${HABIT_ROWS}

These are Tawny’s own estimates, not results from a study. Glow adds up your last two weeks to show which habit costs you most.

## Helping it last

Anything that is gentle on the surface of your skin should be gentle on your colour.

- Shower warm rather than hot, and keep it short.
- Pat dry instead of rubbing.
- Keep moisturising on rest nights.
- Save scrubs and mitts for when you want colour gone.

> There is no need to give anything up. Add the habit, and your count allows for it.
`,
  },
  {
    id: 'swimming',
    section: 'Fading',
    icon: 'water-outline',
    title: 'Why swimming fades it',
    summary: 'Pools, hot tubs and sweaty workouts, and what to do about them.',
    body: `
Swimmers often find that their tan goes sooner. The likely reason is simple: a long soak softens the surface of your skin, and the towel does the rest.

Chlorine usually gets the blame, but that comes from salons and personal experience more than from research. Treat it as a rule of thumb.

## In and out of the pool

- Let last night’s drops develop before you get in. Most colour takes at least eight hours.
- Rinse in lukewarm water afterwards.
- Pat dry, then moisturise.
- Before a big day, skip the hot tub.

## Telling Tawny

Add each swim in Habits. Tawny takes an extra ${formatPercent(HABIT_FADE_RATES.swim)} off your colour for a swim, and ${formatPercent(HABIT_FADE_RATES.gym)} for a sweaty session at the gym.

If your phone or watch records workouts, Tawny can import them for you. They stay on your phone.

> Swimming every day on holiday? Expect slightly higher counts, and pack sunscreen with your drops.
`,
  },
  {
    id: 'acids-and-retinoids',
    section: 'Fading',
    icon: 'sparkles-outline',
    title: 'Scrubs, acids and retinoids',
    summary: 'Skincare that renews the surface can take your colour with it.',
    body: `
Exfoliating removes surface cells on purpose, and those are the cells that hold your tan.

## What counts

- **Scrubs, mitts and brushes** lift colour straight away.
- **Exfoliating acids,** such as glycolic acid, loosen surface cells.
- **Retinoids,** such as retinol, are thought to speed up shedding.

There is little good evidence on how much colour acids and retinoids cost. If you use them on your face, you may simply notice that it fades first.

## Working around them

Exfoliate before your drops, not the morning after. Add a scrub or an acid treatment to Habits as an exfoliation, and Tawny takes an extra ${formatPercent(HABIT_FADE_RATES.exfoliation)} off that day.

For something mild that you use every night, logging it daily may overdo it. A weekly mirror check is the better guide.

> If a treatment was prescribed for you, don’t change it for the sake of a tan. Ask your pharmacist or doctor about using the two together.
`,
  },
];
