import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ArticleBody } from './ArticleBody';
import { ArticleCard } from './ArticleCard';
import { getReadingMinutes } from './getReadingMinutes';
import { SunNotice } from '../../components/SunNotice';
import { Button, EmptyState, SectionTitle, StackScreen, Text } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { ARTICLES } from '../../data/articles';

export function ArticleScreen(): ReactElement {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const article = ARTICLES.find(({ id }) => id === articleId);
  if (!article) return <MissingArticleScreen />;

  const { section, title, summary, body } = article;
  const nextArticle = ARTICLES[ARTICLES.indexOf(article) + 1];
  return (
    <StackScreen
      overline={`${section} · ${getReadingMinutes(body)} min read`}
      title={title}
      hero={
        <Text tone="secondaryText" style={styles.summary}>
          {summary}
        </Text>
      }
    >
      <ArticleBody markdown={body} />
      {nextArticle && (
        <>
          <SectionTitle>Read next</SectionTitle>
          <ArticleCard
            article={nextArticle}
            onPress={() => router.replace(`/article/${nextArticle.id}`)}
          />
        </>
      )}
      <SunNotice />
    </StackScreen>
  );
}

function MissingArticleScreen(): ReactElement {
  return (
    <StackScreen overline="Guides" title="Learn">
      <EmptyState
        icon="book-outline"
        title="We can’t find that guide"
        message="The link may be out of date."
      >
        <Button label="See all guides" onPress={() => router.dismissTo('/learn')} />
      </EmptyState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: SPACING.sm } });
