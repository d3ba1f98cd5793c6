import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ListRow, Text } from '../../components/ui';
import { SPACING } from '../../constants/layout';

const IOS_INSTRUCTIONS = {
  'Home Screen': 'Touch and hold the background, tap Edit, then Add Widget, and choose Tawny.',
  'Lock Screen': 'Touch and hold it, tap Customise, then Add Widgets, and choose Tawny.',
  'Control Centre': 'Open it, tap +, then Add a Control, and choose Log tonight’s drops.',
  'Can’t find Tawny?': 'The widgets need iOS 18 or later.',
};

const ANDROID_INSTRUCTIONS = {
  'Home screen': 'Touch and hold an empty space, tap Widgets, and drag Tawny into place.',
  'Your last seven nights': 'Touch and hold the widget, then stretch it wider to see them.',
};

const INSTRUCTIONS = Platform.OS === 'android' ? ANDROID_INSTRUCTIONS : IOS_INSTRUCTIONS;

export function WidgetHelpRow(): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        icon="grid-outline"
        title="Add a widget"
        subtitle="Log without opening Tawny"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        Object.entries(INSTRUCTIONS).map(([title, instruction]) => (
          <View key={title} accessible style={styles.instruction}>
            <Text variant="captionStrong">{title}</Text>
            <Text variant="caption" tone="secondaryText">
              {instruction}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ instruction: { marginBottom: SPACING.md } });
