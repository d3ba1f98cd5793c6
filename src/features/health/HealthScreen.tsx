import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { HealthButtons } from './HealthButtons';
import { HealthSummary } from './HealthSummary';
import { ListGroup, ListRow, Notice, StackScreen } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { selectHealthStatus, useAppState } from '../../state';

// iOS reports a refusal and an empty health store alike, so its text covers both.
const SHARING_STEPS =
  Platform.OS === 'android'
    ? 'In Health Connect, open App permissions, choose Tawny and allow Exercise.'
    : 'In the Health app, tap your picture, then Apps, then Tawny, and turn on Workouts. Already on? Your next workout will appear by itself.';

export function HealthScreen(): ReactElement {
  const { health } = useServices();
  const status = useAppState(selectHealthStatus);
  return (
    <StackScreen
      overline={health.storeName}
      title="Workouts"
      hero={<HealthSummary status={status} />}
      footer={<HealthButtons status={status} />}
    >
      {status === 'notShared' && (
        <Notice icon="options-outline" title="To share them" message={SHARING_STEPS} />
      )}
      <ListGroup title="How it works">
        <ListRow
          icon="barbell-outline"
          title="Reads workouts only"
          subtitle="Every swim, and other workouts of 20 minutes or more."
        />
        <ListRow
          icon="eye-outline"
          title="Writes nothing"
          subtitle={`Tawny never changes anything in ${health.storeName}.`}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Stays on this phone"
          subtitle="Workouts are never synced, backed up or exported."
        />
        <ListRow
          icon="unlink-outline"
          title="Easy to undo"
          subtitle="Disconnect in Tawny’s Settings, and the imported workouts go too."
        />
      </ListGroup>
    </StackScreen>
  );
}
