import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACING } from '../../constants/layout';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Says what happened. `children` are the buttons for what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Card>
      <View style={styles.content}>
        <IconTile name={icon} size={56} />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text tone="secondaryText" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
});
