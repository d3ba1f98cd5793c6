import type Ionicons from '@expo/vector-icons/Ionicons';

export const SECTIONS = ['Tanning agent', 'Routine', 'Fading', 'Ingredients', 'Questions'] as const;
export type Section = (typeof SECTIONS)[number];

export interface Article {
  /** The `articleId` of its route. */
  id: string;
  section: Section;
  icon: keyof typeof Ionicons.glyphMap;
  title: string;
  summary: string;
  /** Markdown: `##` headings, bold, lists, quotes and tables. A paragraph is one line. */
  body: string;
}
