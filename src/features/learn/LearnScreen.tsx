import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ArticleCard } from './ArticleCard';
import { FeaturedCard } from './FeaturedCard';
import { searchArticles } from './searchArticles';
import { SearchField } from './SearchField';
import { SectionFilter } from './SectionFilter';
import { SunNotice } from '../../components/SunNotice';
import {
  Button,
  EmptyState,
  Screen,
  SectionTitle,
  TabHeader,
  useAnnouncement,
} from '../../components/ui';
import { ARTICLES, FEATURED_ARTICLE, type Article, type Section } from '../../data/articles';
import { formatCount } from '../../format';

function openArticle({ id }: Article): void {
  Keyboard.dismiss();
  router.navigate(`/article/${id}`);
}

function renderArticleCard(article: Article): ReactElement {
  return <ArticleCard key={article.id} article={article} onPress={() => openArticle(article)} />;
}

export function LearnScreen(): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Screen isTab header={<TabHeader overline="Guides" title="Learn" />}>
      <SearchField query={query} onChange={setQuery} />
      {query.trim() === '' ? (
        <ArticleIndex />
      ) : (
        <SearchResults query={query} onClear={() => setQuery('')} />
      )}
      <SunNotice />
    </Screen>
  );
}

function ArticleIndex(): ReactElement {
  const [section, setSection] = useState<Section | null>(null);
  const articles = ARTICLES.filter((article) =>
    section === null ? article !== FEATURED_ARTICLE : article.section === section,
  );
  return (
    <>
      <FeaturedCard />
      <SectionFilter value={section} onChange={setSection} />
      {articles.map(renderArticleCard)}
    </>
  );
}

function SearchResults({ query, onClear }: { query: string; onClear(): void }): ReactElement {
  const articles = searchArticles(query);
  const title =
    articles.length === 0 ? 'No guides found' : `${formatCount(articles.length, 'guide')} found`;
  useAnnouncement(title);

  if (articles.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={title}
        message="Try a word or two, such as streaks, swimming or wedding."
      >
        <Button label="See all guides" variant="secondary" onPress={onClear} />
      </EmptyState>
    );
  }
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {articles.map(renderArticleCard)}
    </>
  );
}
