import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getReadingMinutes } from './getReadingMinutes';
import { DropCluster } from '../../components/DropCluster';
import { HeroSurface, Row, RowFill, Text, Touchable } from '../../components/ui';
import { RADII, SPACING } from '../../constants/layout';
import { FEATURED_ARTICLE } from '../../data/articles';

export function FeaturedCard(): ReactElement {
  const { id, title, body } = FEATURED_ARTICLE;
  const readingTime = `${getReadingMinutes(body)} min read`;
  return (
    <Touchable
      aria-label={`Start here: ${title}, ${readingTime}`}
      onPress={() => router.navigate(`/article/${id}`)}
    >
      <HeroSurface style={styles.card}>
        <Row gap={SPACING.sm}>
          <RowFill style={styles.text}>
            <Text variant="overline" tone="secondaryText">
              Start here
            </Text>
            <Text variant="title" style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" tone="secondaryText">
              {readingTime}
            </Text>
          </RowFill>
          <DropCluster size={96} />
        </Row>
      </HeroSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, borderRadius: RADII.card },
  text: { gap: SPACING.sm },
  title: { fontSize: 24, lineHeight: 30 },
});
