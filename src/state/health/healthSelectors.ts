import type { HealthAccess } from '../../services/health/types';
import type { AppState } from '../store/appState';

/** `notShared`: access was denied, or it is undisclosed and no workout came back. */
export type HealthStatus = 'notConnected' | 'connected' | 'notShared' | 'unavailable';

const STATUS_BY_ACCESS: Record<HealthAccess, HealthStatus> = {
  granted: 'connected',
  denied: 'notShared',
  undisclosed: 'notShared',
  unavailable: 'unavailable',
};

export function selectHealthStatus({ device }: AppState): HealthStatus {
  return device.healthAccess === null ? 'notConnected' : STATUS_BY_ACCESS[device.healthAccess];
}

/** Whether there is a connection to remove. It can be true while the status is `notShared`. */
export function selectIsHealthConnected({ device }: AppState): boolean {
  return device.healthConnected;
}
