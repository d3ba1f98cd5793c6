import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PRIVACY_SECTIONS } from './privacySections';
import { Card, IconTile, Row, RowFill, StackScreen, Text } from '../../components/ui';
import { SPACING } from '../../constants/layout';

export function PrivacyScreen(): ReactElement {
  return (
    <StackScreen
      overline="Tawny’s policy"
      title="Privacy"
      hero={
        <Text tone="secondaryText" style={styles.summary}>
          Your tan is your business. We never see your log, and your workouts never leave this
          phone.
        </Text>
      }
    >
      {PRIVACY_SECTIONS.map(({ icon, title, paragraphs }) => (
        <Card key={title}>
          <Row>
            <IconTile name={icon} />
            <RowFill>
              <Text role="heading" variant="heading">
                {title}
              </Text>
            </RowFill>
          </Row>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: SPACING.sm } });
