import type { Article } from './types';
import { DEPTH_DESCRIPTIONS } from '../../constants/labels';
import { DEPTHS, MAX_DROPS } from '../../engine';
import { formatDepth } from '../../format';

const DEPTH_ITEMS = DEPTHS.map(
  (depth) => `- **${formatDepth(depth)}.** ${DEPTH_DESCRIPTIONS[depth]}.`,
).join('\n');

export const FEATURED_ARTICLE: Article = {
  id: 'how-drops-work',
  section: 'Tanning agent',
  icon: 'water-outline',
  title: 'How drops turn into colour',
  summary: 'A colourless sugar, your outermost layer of skin, and a night’s sleep.',
  body: `
Self-tan isn’t a paint, and it has nothing to do with the sun. The colour is made on your skin while you sleep.

## One small sugar

The working ingredient in most drops is **DHA**, short for dihydroxyacetone. It is a simple sugar with no colour of its own.

On your skin, DHA meets the amino acids in the outermost layer. They react, and form brown pigments called melanoidins. Cooks know it as the Maillard reaction: the same chemistry turns toast golden.

## Why it takes a while

The first colour can show in about an hour, and most of it arrives between 8 and 24 hours. Some formulas add a second sugar, erythrulose, which carries on for up to two days.

Tawny allows for this. It counts half of a night’s colour the next morning and the rest the morning after. Glow shows that second half as **still developing**.

> Paler than you hoped this morning? Give it another day. There is more on the way.

## Why it doesn’t last

Only the surface is coloured, and your skin sheds that surface all the time. The colour leaves with it, a little each day. That is why small, regular top-ups look more even than one big night.

## What it doesn’t do

However deep it looks, self-tan gives no useful protection from the sun. You can burn just as you would without it.
`,
};

export const TANNING_AGENT_ARTICLES: readonly Article[] = [
  FEATURED_ARTICLE,
  {
    id: 'depths',
    section: 'Tanning agent',
    icon: 'color-palette-outline',
    title: 'Four depths, one bottle',
    summary: 'You don’t need a darker product, only a different number of drops.',
    body: `
More drops mean more DHA, and more DHA means more colour. So one bottle covers everything from barely there to bronzed.

## The four depths

A depth is colour **added to your own skin tone**. The same depth looks different on everyone.

${DEPTH_ITEMS}

Your colour is a number on the same scale, and it takes the name of the nearest depth. At 1.8 you are in Honey, and at 2.5 you have just reached Amber.

## Building, then keeping

Getting there takes more drops than staying there. From no colour, Tawny suggests 8 drops for Honey on your first night. After that, one or two a night usually keep it up.

It never suggests more than ${MAX_DROPS}, so Bronze takes more than one night to build.

> Not sure? Start lighter. You can add colour tomorrow, but too much has to fade.

## Changing your mind

Change your target on Glow or in Settings whenever you like. Go deeper and the count rises. Go lighter and you get rest nights until your colour has faded to match.
`,
  },
];
