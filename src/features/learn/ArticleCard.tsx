import type { ReactElement } from 'react';

import { getReadingMinutes } from './getReadingMinutes';
import { ListGroup, ListRow } from '../../components/ui';
import type { Article } from '../../data/articles';

interface ArticleCardProps {
  article: Article;
  onPress(): void;
}

export function ArticleCard({ article, onPress }: ArticleCardProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon={article.icon}
        title={article.title}
        subtitle={`${article.section} · ${getReadingMinutes(article.body)} min`}
        onPress={onPress}
      />
    </ListGroup>
  );
}
