import { FADING_ARTICLES } from './fading';
import { INGREDIENT_ARTICLES } from './ingredients';
import { QUESTION_ARTICLES } from './questions';
import { ROUTINE_ARTICLES } from './routine';
import { TANNING_AGENT_ARTICLES } from './tanningAgent';
import type { Article } from './types';

export { FEATURED_ARTICLE } from './tanningAgent';
export * from './types';

/** In reading order. */
export const ARTICLES: readonly Article[] = [
  ...TANNING_AGENT_ARTICLES,
  ...ROUTINE_ARTICLES,
  ...FADING_ARTICLES,
  ...INGREDIENT_ARTICLES,
  ...QUESTION_ARTICLES,
];
