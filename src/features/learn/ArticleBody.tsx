import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MarkdownDisplay, { hasParents, type RenderRules } from 'react-native-markdown-display';

import { Card, Divider, Row, RowFill, Text, usePalette } from '../../components/ui';
import { RADII, SPACING } from '../../constants/layout';

/** The longest word in a table still fits half the width of a small phone at this scale. */
const MAX_CELL_FONT_SCALE = 1.5;

/** Draws each Markdown element with the design system, in place of the library's styles. */
const RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  heading2: (node, children) => (
    <Text key={node.key} role="heading" variant="heading" style={styles.heading}>
      {children}
    </Text>
  ),
  textgroup: (node, children, parents) =>
    hasParents(parents, 'heading2') || hasParents(parents, 'tr') ? (
      children
    ) : (
      <Text key={node.key} style={styles.prose}>
        {children}
      </Text>
    ),
  text: (node) => node.content,
  strong: (node, children) => (
    <Text key={node.key} variant="bodyStrong" style={styles.prose}>
      {children}
    </Text>
  ),
  blockquote: (node, children) => <Callout key={node.key}>{children}</Callout>,
  list_item: (node, children, parents) => {
    const isOrdered = hasParents(parents, 'ordered_list');
    return (
      <Row key={node.key} gap={SPACING.sm} style={styles.listItem}>
        <Text aria-hidden={!isOrdered} variant="heading" tone="accent" style={styles.marker}>
          {isOrdered ? node.index + 1 : '•'}
        </Text>
        <RowFill>{children}</RowFill>
      </Row>
    );
  },
  table: (node, children) => (
    <Card key={node.key} style={styles.table}>
      {children}
    </Card>
  ),
  tr: (node, children, parents) => (
    <View key={node.key} accessible>
      {hasParents(parents, 'tbody') && <Divider />}
      <Row>{children}</Row>
    </View>
  ),
  th: (node, children) => (
    <Text key={node.key} variant="overline" tone="secondaryText" style={styles.cell}>
      {children}
    </Text>
  ),
  td: (node, children) => (
    <Text key={node.key} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={styles.cell}>
      {children}
    </Text>
  ),
};

function Callout({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.callout, { backgroundColor: usePalette().inset }]}>{children}</View>;
}

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  return <MarkdownDisplay rules={RULES}>{markdown}</MarkdownDisplay>;
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, paddingVertical: SPACING.sm },
  heading: { marginTop: SPACING.md, marginBottom: -SPACING.xs },
  prose: { fontSize: 16, lineHeight: 26 },
  callout: { padding: SPACING.lg, borderRadius: RADII.card },
  listItem: { alignItems: 'flex-start', paddingVertical: SPACING.xs },
  marker: { minWidth: SPACING.lg, textAlign: 'center' },
  table: { gap: 0, paddingVertical: SPACING.xs },
  cell: { flex: 1, paddingVertical: SPACING.md },
});
