import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Drop } from '../../components/Drop';
import { Text, Touchable, useEasedValue, usePalette } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import type { LocalDate } from '../../engine';
import { formatCount, formatDate } from '../../format';
import { useNightRoute } from '../../hooks/useNightRoute';
import { selectLog, useAppState } from '../../state';

const DROP_WIDTH = 31;

interface NightButtonProps {
  nightDate: LocalDate;
  isTonight: boolean;
}

/** One night of the strip. It opens the night's editor, or Back-fill for a missed night. */
export function NightButton({ nightDate, isTonight }: NightButtonProps): ReactElement {
  const palette = usePalette();
  const drops = useAppState((state) => selectLog(state, nightDate)?.drops ?? null);
  const route = useNightRoute(nightDate);
  const isLogged = drops !== null;
  const isMissed = !isLogged && !isTonight;
  const fillScale = useEasedValue(Number(isLogged), Number(isLogged));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scale: fillScale.get() }] }));

  const name = isTonight ? 'Tonight' : formatDate(nightDate);
  return (
    <Touchable
      aria-label={`${name}, ${isLogged ? formatCount(drops, 'drop') : 'not logged'}`}
      onPress={() => route && router.navigate(route)}
      style={styles.night}
    >
      <View>
        <Drop
          width={DROP_WIDTH}
          color={isLogged ? 'transparent' : palette.secondaryText}
          isOutlined
        />
        {isLogged && (
          <Animated.View style={[styles.fill, fillStyle]}>
            <Drop width={DROP_WIDTH} color={drops > 0 ? palette.accent : palette.inset} />
          </Animated.View>
        )}
        <Text
          variant="captionStrong"
          tone={drops ? 'onAccent' : 'secondaryText'}
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.count}
        >
          {isMissed ? '+' : drops}
        </Text>
      </View>
      <Text
        variant={isTonight ? 'captionStrong' : 'caption'}
        tone={isTonight ? 'accent' : 'secondaryText'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatDate(nightDate, 'shortWeekday')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven 44 pt targets are wider than a 320 pt phone's card, so there they overlap.
  night: { alignItems: 'center', gap: SPACING.xs, marginHorizontal: -5 },
  fill: { position: 'absolute', transformOrigin: 'bottom' },
  count: { position: 'absolute', bottom: 6, width: '100%' },
});
