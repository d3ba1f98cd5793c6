import type { Article } from './types';

export const INGREDIENT_ARTICLES: readonly Article[] = [
  {
    id: 'ingredients',
    section: 'Ingredients',
    icon: 'flask-outline',
    title: 'What is in the bottle',
    summary: 'The names you are likely to find on the label, and what each one does.',
    body: `
Tawny doesn’t know the formula of your drops. These ingredients are typical, and your label is the place to check.

## For colour

- **Dihydroxyacetone, or DHA.** The sugar that does most of the tanning, largely within a day.
- **Erythrulose.** A slower, paler sugar that takes one to two days. Some formulas pair it with DHA.

## For everything else

- **Water** and moisture-holding ingredients, such as glycerin, carry the sugars and help them spread.
- **Preservatives** keep the bottle fresh.
- **Fragrance** is in some drops. It can bother sensitive skin, and is often listed as parfum.

## The rules on DHA

The EU allows up to 10% DHA in self-tan. In the US it is permitted for external use only, which leaves out the lips, the eye area and moist linings such as the inside of the nose.

> Drops are made to be diluted. Always mix them, and never use more than the label allows.
`,
  },
  {
    id: 'storage',
    section: 'Ingredients',
    icon: 'thermometer-outline',
    title: 'Keeping your drops fresh',
    summary: 'Store them cool, dark and closed.',
    body: `
Brands warn that heat and sunlight break DHA down. A tired bottle gives less colour for the same number of drops.

## Good storage

- Choose a drawer or cupboard, away from windows and radiators.
- Close the cap after every use.
- When you travel, keep the bottle out of hot cars and beach bags.
- Look for an expiry date, or an open-jar symbol with the number of months it keeps once opened.

If the drops have changed in look or smell, replace them.

## Opening a new bottle

Tap **New bottle** on the Bottle tab, so that the drops and days left start again. Droppers vary, so if the picture stops matching the real thing, use **Adjust remaining**.

> Fresh drops may take more strongly than the end of the old bottle. Do a mirror check after the first few nights.
`,
  },
];
