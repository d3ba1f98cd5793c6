const WORDS_PER_MINUTE = 200;

/** Rounds up. Markdown markers, such as `##` and `|`, are not counted as words. */
export function getReadingMinutes(markdown: string): number {
  const wordCount = markdown.split(/\s+/).filter((token) => /\w/.test(token)).length;
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}
