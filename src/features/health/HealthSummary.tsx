import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportedCounts } from './ImportedCounts';
import { Badge, Text, useAnnouncement, type IconName } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { useServices } from '../../services/ServicesContext';
import type { HealthStatus } from '../../state';

const BADGES: Record<HealthStatus, { label: string; icon: IconName }> = {
  notConnected: { label: 'Not connected', icon: 'ellipse-outline' },
  connected: { label: 'Connected', icon: 'checkmark-circle' },
  notShared: { label: 'Not shared', icon: 'eye-off-outline' },
  unavailable: { label: 'Not available', icon: 'alert-circle-outline' },
};

function describeStatus(status: HealthStatus, storeName: string): string {
  switch (status) {
    case 'notConnected':
      return 'Swims and sweaty workouts fade your colour. Connect, and Tawny adds them to your habits.';
    case 'connected':
      return 'New swims and workouts join your habits each time you open Tawny.';
    case 'notShared':
      return 'Workouts not shared. You can add them manually.';
    case 'unavailable':
      return `${storeName} is missing from this phone, or needs an update. You can add workouts manually.`;
  }
}

export function HealthSummary({ status }: { status: HealthStatus }): ReactElement {
  const { health } = useServices();
  const badge = BADGES[status];
  useAnnouncement(badge.label);
  return (
    <View style={styles.summary}>
      <Badge {...badge} tone="accent" />
      <Text>{describeStatus(status, health.storeName)}</Text>
      {status === 'connected' && <ImportedCounts />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: SPACING.md, marginTop: SPACING.md },
});
