import { ARTICLES, type Article } from '../../data/articles';

/** Ignored in a query that has other words, so that a whole question finds its answer. */
const STOP_WORDS = new Set(
  'a an and are can do does for get how i in is it my of on should the to what whats when why with'.split(
    ' ',
  ),
);

const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'‘’ʼ`]/g;
/** Whitespace and punctuation. */
const SEPARATOR_PATTERN = /[\s!-/:-@[-_{-~“”–—·]+/;
const SUFFIX_PATTERN = /^(.{3,}?)(?:ing|ed|es|s|y)$/;

/** The words of each searched field of an article, from the most relevant field to the least. */
const fieldsByArticle = new Map<Article, string[][]>();

function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
    .split(SEPARATOR_PATTERN)
    .filter((word) => word !== '');
}

/** Adds the American spellings, and hyphenated words written as one. */
function listIndexWords(text: string): string[] {
  const alternativeText = text
    .replace(/olour/g, 'olor')
    .replace(/oisturis/g, 'oisturiz')
    .replace(/-/g, '');
  return [...new Set(splitWords(`${text} ${alternativeText}`))];
}

function getFields(article: Article): string[][] {
  const fields =
    fieldsByArticle.get(article) ??
    [article.title, `${article.section} ${article.summary}`, article.body].map(listIndexWords);
  fieldsByArticle.set(article, fields);
  return fields;
}

function parseQuery(query: string): string[] {
  const words = splitWords(query);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return (keywords.length > 0 ? keywords : words).map((word) => word.replace(SUFFIX_PATTERN, '$1'));
}

/** The sum of the index of the first field that holds each stem. `Infinity` if one is missing. */
function computeRank(article: Article, stems: readonly string[]): number {
  let rank = 0;
  for (const stem of stems) {
    const fieldIndex = getFields(article).findIndex((words) =>
      words.some((word) => word.startsWith(stem)),
    );
    if (fieldIndex === -1) return Infinity;
    rank += fieldIndex;
  }
  return rank;
}

/** Returns the articles that match every word of `query`, those that match by title first. */
export function searchArticles(query: string): Article[] {
  const stems = parseQuery(query);
  return ARTICLES.map((article) => ({ article, rank: computeRank(article, stems) }))
    .filter(({ rank }) => rank < Infinity)
    .sort((left, right) => left.rank - right.rank)
    .map(({ article }) => article);
}
