import type { Article } from './types';
import {
  BACKFILL_NIGHT_COUNT,
  BASE_FADE_RATE,
  LEVEL_PER_DROP,
  MAX_DROPS,
  MAX_PLAN_DAYS,
  MIN_PLAN_DAYS,
} from '../../engine';
import { formatPercent } from '../../format';

export const ROUTINE_ARTICLES: readonly Article[] = [
  {
    id: 'the-chain',
    section: 'Routine',
    icon: 'repeat-outline',
    title: 'The chain, step by step',
    summary: 'Exfoliate, shave, apply, develop, fade, top up. Then round again.',
    body: `
A good tan is less about one perfect night than about six small steps that repeat. You won’t need all of them every day.

1. **Exfoliate.** Colour clings to rough, dry patches, so smooth them gently before you begin. A scrub also takes old colour with it: save it for a fresh start, or for when things look patchy.
2. **Shave.** A razor lifts surface skin too, so shave before your drops rather than after. Salons tend to suggest leaving a day between the two.
3. **Apply.** Mix tonight’s drops into your moisturiser, smooth it over dry skin and wash your hands.
4. **Develop.** Sleep on it. Some colour is there by morning, and the rest by the morning after.
5. **Fade.** Your skin sheds a little colour every day. Hot showers, workouts and swims seem to hurry it along.
6. **Top up.** A few drops put back what has gone, before the loss shows.

## Most nights are short

Once you have reached your depth, a night is just a small top-up, or no drops at all. Open Tonight, read the number and tap Log.

## Where Tawny fits

The Prep list on Tonight is a memory aid. Ticking it doesn’t change your colour.

> Exfoliated today? Add it to your habits as well, so the count allows for the colour it took.
`,
  },
  {
    id: 'tonights-count',
    section: 'Routine',
    icon: 'moon-outline',
    title: 'How tonight’s count is worked out',
    summary: 'It starts from the colour you have now, so it changes from night to night.',
    body: `
A chart on a box gives everyone the same number. Tawny asks a different question: how far short of your target will you be once tonight’s drops have had time to develop?

## The sum

1. **Start with this morning’s colour,** estimated from your nights, habits and mirror checks.
2. **Take off two days of fade:** ${formatPercent(BASE_FADE_RATE)} a day, plus a little for each of today’s habits.
3. **Add what is still developing** from last night.
4. **Fill the gap.** Each drop is worth ${LEVEL_PER_DROP} of a depth. The answer is rounded to whole drops, and never goes above ${MAX_DROPS}.

> Say your colour is 1.8 and your target is 3. With nothing developing, you would fade to about 1.5 in two days. That leaves a gap of 1.5, which is 6 drops.

## Rest nights

If you are already above your target, or enough colour is on its way, the count is 0. Enjoy the night off.

## When it changes

Logging doesn’t move tonight’s count. If you use more or fewer drops, log what you really used and tomorrow’s count makes up for it.

A night runs until 6 in the morning, so drops after midnight still belong to the evening before. While you have a plan, the plan sets the count.

## It is an estimate

Tawny can’t see your skin. Its figures are starting assumptions, not measurements, and mirror checks are how you put them right. If your bottle’s label allows fewer drops than Tawny suggests, follow the label.
`,
  },
  {
    id: 'applying',
    section: 'Routine',
    icon: 'eyedrop-outline',
    title: 'Mixing and applying evenly',
    summary: 'Two careful minutes tonight save a week of streaks.',
    body: `
The drops colour whatever they touch, exactly as evenly as you spread them. Your moisturiser is what makes that easy.

## Mix

Put moisturiser in your palm, add the drops and stir with a fingertip until it looks the same all through. One brand asks for at least 2 ml, a little under half a teaspoon. Your own label has the last word, on this and on the most drops to use.

Try to use the same amount over the same area each night, so that a drop always means the same thing.

## Apply

1. Start with clean, **dry** skin.
2. Work in sections, and blend each into the next.
3. Go thinly over elbows, knees, ankles and knuckles. They tend to turn darker, and stay that way longer.
4. Keep clear of your eyes and lips.
5. **Wash your hands** straight away, between the fingers and around the nails.
6. Wait at least ten minutes before you dress or get into bed.

## Sheets and clothes

Product that hasn’t dried can mark bedding, and brands warn that silk and nylon can stain. Loose, dark cotton is the safe choice.
`,
  },
  {
    id: 'mirror-checks',
    section: 'Routine',
    icon: 'eye-outline',
    title: 'Teaching Tawny your skin',
    summary: 'A weekly look in the mirror keeps your counts honest.',
    body: `
Drops take more strongly on some people than on others, and no two products are quite alike. A mirror check tells Tawny what you really see.

## What a check does

- **It corrects today’s colour.** Your answer replaces the estimate, and tonight’s count follows.
- **It shows how the drops take on you.** If you keep coming out deeper than expected, Tawny suggests fewer. Paler, and it suggests more.

## Making a good one

About once a week, open Glow and tap **Check against the mirror**. Morning daylight is best, in the same spot each time. Compare with somewhere you don’t tan, and judge only the colour you have added.

> Used another tan or a remover? Say so in the check. Your colour is updated, and your drops don’t get the credit or the blame.

## If you get it wrong

Undo the check or delete it from History, and your earlier counts come back.

Tawny learns from your recent checks, so it follows the seasons by itself. If you switch to different drops, you can reset what it has learned in Settings.

## After a missed night

Forgot to log? Back-fill any of the previous ${BACKFILL_NIGHT_COUNT} nights from Tonight. After a longer break, don’t try to remember: one mirror check puts you back on track.
`,
  },
  {
    id: 'big-day',
    section: 'Routine',
    icon: 'calendar-outline',
    title: 'Tanning for a big day',
    summary: 'For a wedding, a party or a holiday: peak on the day, not the day after.',
    body: `
It is tempting to tan the night before. But that colour is still developing on the day, and there is no time to fix a streak. Finish **two nights before** instead.

## Have a trial run

If you can, try your depth a few weeks ahead. Look at it in daylight, in a photo and beside what you will wear. Do a mirror check too, so your plan starts from your real colour.

## Let Tawny count back

On Tonight, choose **Plan to a date** and pick a day from ${MIN_PLAN_DAYS} to ${MAX_PLAN_DAYS} days away. A long plan keeps up your everyday colour, then builds in the last week.

## The last few days

This timing follows common salon advice.

| When | What to do |
| --- | --- |
| 4 days before | Exfoliate gently |
| 3 days before | Shave |
| 2 days before | Your last drops |
| The day before | Rest, and let it develop |

> The last week is no time for a new product. Stay with the drops and moisturiser you know.

## If things slip

Keep logging, even when you stray from the plan. If a missed night or a swim puts you off course, Tawny works out the remaining nights again and tells you.

When there isn’t time to reach your depth, or to fade down to it, the plan shows how close you will get. Don’t go past the label to catch up.

Outdoors on the day? You still need sunscreen.
`,
  },
];
