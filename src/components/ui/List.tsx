import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { usePalette } from './palette';
import { Text } from './Text';
import { SPACING } from '../../constants/layout';

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: usePalette().border }]} />;
}

/** Stacks its children with a divider between each pair. */
export function List({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" tone="secondaryText" style={styles.title}>
      {children}
    </Text>
  );
}

/** A `List` on a card, under an optional title. */
export function ListGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card style={styles.card}>
        <List>{children}</List>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
  group: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm },
  card: { paddingVertical: SPACING.xs },
});
