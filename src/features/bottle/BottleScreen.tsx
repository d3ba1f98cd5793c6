import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BottleHero } from './BottleHero';
import { DeliverySection } from './subscription/DeliverySection';
import { UsageCard } from './UsageCard';
import { Button, Notice, Row, Screen, TabHeader } from '../../components/ui';
import { formatDayMonth } from '../../format';
import {
  selectBottle,
  selectDeliverySchedule,
  selectNightDate,
  selectReorderDate,
  selectSubscription,
  useAppState,
} from '../../state';

const ORDER_ACTION = { label: 'Order a bottle', onPress: () => router.navigate('/subscription') };

export function BottleScreen(): ReactElement {
  const { bottle, status } = useAppState(selectBottle);
  const nightDate = useAppState(selectNightDate);
  const isDeliveryExpected = useAppState(
    (state) => selectDeliverySchedule(state) !== null || selectReorderDate(state) !== null,
  );
  const hasSubscription = useAppState(selectSubscription) !== null;
  const overline = `Opened ${formatDayMonth(bottle.startNightDate, nightDate)}`;
  return (
    <Screen isTab header={<TabHeader overline={overline} title="Bottle" />} hero={<BottleHero />}>
      <Row shouldWrap style={styles.buttons}>
        <Button
          label="New bottle"
          variant={status === 'empty' ? 'primary' : 'secondary'}
          style={styles.button}
          onPress={() => router.navigate('/new-bottle')}
        />
        <Button
          label="Adjust remaining"
          variant="secondary"
          style={styles.button}
          onPress={() => router.navigate('/adjust-remaining')}
        />
      </Row>
      {status === 'empty' && (
        <Notice
          icon="water-outline"
          tone="warning"
          title="That was the last drop"
          message="Start a new bottle, or adjust the count if there’s some left."
        />
      )}
      {status === 'low' && !isDeliveryExpected && (
        <Notice
          icon="water-outline"
          tone="warning"
          title="Running low"
          message="Now’s a good time to order your next bottle."
          action={hasSubscription ? ORDER_ACTION : undefined}
        />
      )}
      <DeliverySection />
      <UsageCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 10 },
});
