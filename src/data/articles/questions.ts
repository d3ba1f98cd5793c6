import type { Article } from './types';

export const QUESTION_ARTICLES: readonly Article[] = [
  {
    id: 'sunscreen',
    section: 'Questions',
    icon: 'sunny-outline',
    title: 'Do I still need sunscreen?',
    summary: 'Yes. Every bit as much as you did before.',
    body: `
Self-tan colours only the surface of your skin. It gives **no useful protection from UV**, at any depth, and it is not a base tan for a holiday.

The evidence here is strong. In the US, a tanning product without sunscreen must carry a warning that it doesn’t protect against sunburn.

## What to do

- Use a broad-spectrum sunscreen of **SPF 30 or more**.
- Reapply as its label says, and after swimming.
- Seek shade and cover up, just as you would without a tan.

## Fitting it in

Drops go on at night and sunscreen in the morning, so they needn’t meet. Mix your drops into moisturiser, never into sunscreen.

> Looking tanned makes it easy to forget. Your skin burns as quickly as it always did.
`,
  },
  {
    id: 'streaks',
    section: 'Questions',
    icon: 'hand-left-outline',
    title: 'Streaks and stained palms',
    summary: 'How to fix a patch, and what not to try.',
    body: `
It happens to everyone, and it always fades. Palms, soles, knees and elbows tend to go darkest and hold on longest.

## To soften or remove a patch

1. Soak the area in warm water.
2. Exfoliate gently with a flannel or a mild scrub.
3. Moisturise, and repeat tomorrow if you need to. Stop if your skin feels sore.

> Don’t use lemon juice. Citrus on skin can blister in sunlight.

## Too dark or orange all over?

Do a mirror check. If you are above your target, Tawny gives you rest nights until you have faded back. If your target itself looks too much, try one depth lighter.

## Next time

- Mix the drops in thoroughly.
- Put plain moisturiser on dry areas first.
- Use only what is left on your hands for joints and feet.
- Wash your hands as soon as you finish.

If you scrubbed all over, add an exfoliation in Habits. If you used a tan remover, say so in a mirror check.
`,
  },
  {
    id: 'face-and-body',
    section: 'Questions',
    icon: 'happy-outline',
    title: 'Face, body or both?',
    summary: 'Tawny follows one colour, so log one area.',
    body: `
Your label says whether your drops are for the face, the body or both, and how many each area can take. That always comes first.

## Which count to log

Tawny keeps one estimate of your colour. Choose the area that matters most to you, log the drops you use there, and judge the same area in your mirror checks.

If you tan other areas from the same bottle, it will empty sooner than Tawny expects. Use **Adjust remaining** on the Bottle tab now and then.

## On your face

- Keep the mix away from your eyes and lips.
- Blend thinly into your hairline, ears and neck.
- Acids and retinoids may make your face fade faster than the rest of you.

> New to drops? Patch test first, and start with a lighter depth. You can always add more tomorrow.
`,
  },
  {
    id: 'patch-test',
    section: 'Questions',
    icon: 'bandage-outline',
    title: 'Patch tests and sensitive skin',
    summary: 'What to do before a new product, and who to ask in pregnancy.',
    body: `
Any cosmetic can disagree with your skin. With self-tan, the cause may be the tanning agent or something else in the bottle, such as fragrance.

## How to patch test

1. Mix the drops with your moisturiser as the label says.
2. Put a little on a small, hidden area.
3. Wait **24 to 48 hours**.

If you notice itching, redness, swelling or a rash, wash it off and don’t use it again. A clear test is reassuring, though it can’t rule out a later reaction or allergy. It also gives you a preview of the colour.

## If you are pregnant or breastfeeding

Advice differs, and skin can be more reactive in pregnancy, even to something you have used for years. Ask your midwife or doctor first.

## If you have a skin condition

Keep drops off broken or irritated skin, and check with a pharmacist or doctor before you start.

> These guides aren’t medical advice. If a reaction is severe or doesn’t settle, get medical help.
`,
  },
];
