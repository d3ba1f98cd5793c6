import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Row, RowFill } from './Row';
import { Text } from './Text';
import { TextButton, type ButtonAction } from './TextButton';
import { SPACING } from '../../constants/layout';

interface TitleProps {
  overline?: string;
  title: string;
}

export function ScreenTitle({ overline, title }: TitleProps): ReactElement {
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
export function TabHeader(props: TitleProps): ReactElement {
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

interface StackHeaderProps extends TitleProps {
  action?: ButtonAction;
  onBack?(): void;
}

/** The header of a pushed screen: Back and an optional action, above the title. */
export function StackHeader({
  action,
  onBack = goBack,
  ...titleProps
}: StackHeaderProps): ReactElement {
  return (
    <View style={styles.stackHeader}>
      <Row style={styles.buttons}>
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        {action && <TextButton {...action} />}
      </Row>
      <ScreenTitle {...titleProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: 2 },
  stackHeader: { gap: SPACING.md },
  buttons: { justifyContent: 'space-between' },
});
