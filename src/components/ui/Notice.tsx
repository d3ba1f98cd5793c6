import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { usePalette, type Tone } from './palette';
import { Row, RowFill } from './Row';
import { Text } from './Text';
import { TextButton, type ButtonAction } from './TextButton';
import { useAnnouncement } from './useAnnouncement';
import { RADII, SPACING } from '../../constants/layout';

interface NoticeProps {
  icon: IconName;
  title?: string;
  message: string;
  /** An `error` notice is also announced. */
  tone?: Extract<Tone, 'accent' | 'success' | 'warning' | 'error'>;
  action?: ButtonAction;
}

export function Notice({
  icon,
  title,
  message,
  tone = 'accent',
  action,
}: NoticeProps): ReactElement {
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <Row style={[styles.notice, { backgroundColor: usePalette().inset }]}>
      <Icon name={icon} size={22} tone={tone} />
      <RowFill>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {action && (
          <Row style={styles.action}>
            <TextButton {...action} align="left" />
          </Row>
        )}
      </RowFill>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.lg, borderRadius: RADII.card },
  action: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
