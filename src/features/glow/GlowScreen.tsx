import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Gauge } from './Gauge';
import { HabitImpactCard } from './HabitImpactCard';
import { ProjectionCard } from './ProjectionCard';
import { ResponseNotice } from './ResponseNotice';
import { HealthRow } from '../../components/HealthRow';
import { Button, ListGroup, ListRow, Screen, TabHeader } from '../../components/ui';
import { RADII } from '../../constants/layout';
import { formatDepth } from '../../format';
import { selectHealthStatus, selectTargetDepth, useAppState } from '../../state';

export function GlowScreen(): ReactElement {
  const targetDepth = useAppState(selectTargetDepth);
  const healthStatus = useAppState(selectHealthStatus);
  return (
    <Screen isTab header={<TabHeader overline="Your colour" title="Glow" />}>
      <Gauge />
      <Button
        variant="secondary"
        icon="eye-outline"
        label="Check against the mirror"
        onPress={() => router.navigate('/mirror-check')}
        style={styles.mirrorButton}
      />
      <ProjectionCard />
      <HabitImpactCard />
      <ResponseNotice />
      <ListGroup>
        <ListRow
          icon="locate-outline"
          title="Target depth"
          subtitle={formatDepth(targetDepth)}
          onPress={() => router.navigate('/target-depth')}
        />
        <ListRow
          icon="calendar-outline"
          title="History"
          subtitle="Every night, month by month"
          onPress={() => router.navigate('/history')}
        />
        <HealthRow status={healthStatus} />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mirrorButton: { alignSelf: 'center', maxWidth: '100%', borderRadius: RADII.hero },
});
