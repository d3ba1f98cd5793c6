import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from './ui';
import { useServices } from '../services/ServicesContext';

const SUBTITLES = {
  notConnected: 'Import your swims and workouts',
  connected: 'Connected',
  notShared: 'Workouts not shared',
  unavailable: 'Not available on this phone',
};

/** Shows the state of the health connection, and opens its screen. */
export function HealthRow({ status }: { status: keyof typeof SUBTITLES }): ReactElement {
  const { health } = useServices();
  return (
    <ListRow
      icon="heart-outline"
      title={health.storeName}
      subtitle={SUBTITLES[status]}
      onPress={() => router.navigate('/health')}
    />
  );
}
