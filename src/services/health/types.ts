/** `undisclosed`: the request completed, but the platform does not reveal the answer (iOS). */
export type HealthAccess = 'granted' | 'denied' | 'undisclosed' | 'unavailable';

export interface Workout {
  id: string;
  type: 'swim' | 'other';
  start: Date;
  end: Date;
}

/** Read-only access to the workouts in the device's health store. */
export interface HealthService {
  /** The health store's name on screen. */
  readonly storeName: string;
  requestRead(): Promise<HealthAccess>;
  /** The current access, without a prompt. The user can change it in the system settings. */
  getAccess(): Promise<HealthAccess>;
  /** Resolves to an empty list when access is denied. */
  listWorkouts(since: Date): Promise<Workout[]>;
  disconnect(): Promise<void>;
  /** Opens the system screen on which the user changes the permission. */
  openSettings(): Promise<void>;
}
