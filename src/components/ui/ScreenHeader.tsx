import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Row, RowFill } from './Row';
import { Text } from './Text';

export interface ScreenTitleProps {
  overline?: string;
  title: string;
}

export function ScreenTitle({ overline, title }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.title}>
      {overline !== undefined && (
        <Text variant="overline" tone="secondaryText">
          {overline}
        </Text>
      )}
      <Text role="heading" variant="title">
        {title}
      </Text>
    </View>
  );
}

/** The header of a tab: its title beside the Settings button. */
export function TabHeader(props: ScreenTitleProps): ReactElement {
  return (
    <Row>
      <RowFill>
        <ScreenTitle {...props} />
      </RowFill>
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => router.navigate('/settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { gap: 2 } });
