import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Row, RowFill } from './Row';
import { Screen, type ScreenProps } from './Screen';
import { ScreenTitle, type ScreenTitleProps } from './ScreenHeader';
import { Text } from './Text';
import { TextButton, type ButtonAction } from './TextButton';
import { SPACING } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';

interface StackScreenProps<Item>
  extends ScreenTitleProps, Pick<ScreenProps<Item>, 'hero' | 'footer' | 'list' | 'children'> {
  action?: ButtonAction;
  onBack?(): void;
}

/** A pushed screen. Back stays within reach after the header has scrolled away. */
export function StackScreen<Item>({
  overline,
  title,
  action,
  onBack = goBack,
  ...screenProps
}: StackScreenProps<Item>): ReactElement {
  const backButton = <IconButton icon="chevron-back" label="Back" onPress={onBack} />;
  return (
    <Screen
      {...screenProps}
      header={
        <View style={styles.header}>
          <Row style={styles.buttons}>
            {backButton}
            {action && <TextButton {...action} />}
          </Row>
          <ScreenTitle overline={overline} title={title} />
        </View>
      }
      pinnedHeader={
        <Row style={styles.pinnedHeader}>
          {backButton}
          <RowFill>
            <Text variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {title}
            </Text>
          </RowFill>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  buttons: { justifyContent: 'space-between' },
  pinnedHeader: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});
