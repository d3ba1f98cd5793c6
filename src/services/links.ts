import { openSettings, openURL } from 'expo-linking';

export interface LinkService {
  openUrl(url: string): Promise<unknown>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export const systemLinks: LinkService = { openUrl: openURL, openAppSettings: openSettings };
