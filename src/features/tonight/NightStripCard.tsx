import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NightButton } from './NightButton';
import { Card, CardHeader, Divider, Row, TextButton } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { addDays, listDates } from '../../engine';
import { selectNightDate, useAppState } from '../../state';

const STRIP_NIGHT_COUNT = 7;

export function NightStripCard(): ReactElement {
  const tonight = useAppState(selectNightDate);
  return (
    <Card>
      <CardHeader
        title="Last seven nights"
        action={{ label: 'Back-fill', onPress: () => router.navigate('/backfill') }}
      />
      <Row gap={0} style={styles.strip}>
        {listDates(addDays(tonight, 1 - STRIP_NIGHT_COUNT), STRIP_NIGHT_COUNT).map((date) => (
          <NightButton key={date} nightDate={date} isTonight={date === tonight} />
        ))}
      </Row>
      <View style={styles.footer}>
        <Divider />
        <TextButton label="See history" onPress={() => router.navigate('/history')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'space-between' },
  footer: { marginBottom: -SPACING.lg },
});
