import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { usePalette } from './palette';
import { RowFill } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { LIGHT_PALETTE } from '../../constants/colors';
import { SPACING } from '../../constants/layout';

/** Below this window width per unit of font scale, the text needs the icon's room. */
const MIN_ICON_LAYOUT_WIDTH = 240;

interface RowLabelProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
}

interface ListRowProps extends RowLabelProps {
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** For a row that shows and hides the content beneath it. */
  isExpanded?: boolean;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

function getChevronName(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-forward';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive,
  isDisabled,
  isExpanded,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasIconRoom = width / fontScale >= MIN_ICON_LAYOUT_WIDTH;
  const content = (
    <>
      {icon && hasIconRoom && <IconTile name={icon} tone={isDestructive ? 'error' : 'accent'} />}
      <RowFill>
        <Text variant="bodyStrong" tone={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondaryText">
            {subtitle}
          </Text>
        )}
      </RowFill>
      {trailing ??
        (onPress && <Icon name={getChevronName(isExpanded)} size={18} tone="secondaryText" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      {...labelProps}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={labelProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={SPACING.md}
          trackColor={{ false: palette.secondaryText, true: palette.accent }}
          thumbColor={LIGHT_PALETTE.card}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
