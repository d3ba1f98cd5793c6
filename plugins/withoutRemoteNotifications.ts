import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

import { upsertComponents } from './upsertComponents';

const PROVIDERS = ['com.google.firebase.provider.FirebaseInitProvider'];
const RECEIVERS = ['com.google.firebase.iid.FirebaseInstanceIdReceiver'];
const SERVICES = [
  'com.google.firebase.messaging.FirebaseMessagingService',
  'expo.modules.notifications.service.ExpoFirebaseMessagingService',
];

interface RemovalMarker {
  $: { 'android:name': string; 'tools:node': 'remove' };
}

/** Expo's manifest type omits `<provider>`. */
type Application = AndroidConfig.Manifest.ManifestApplication & { provider?: RemovalMarker[] };

function createRemovalMarker(className: string): RemovalMarker {
  return { $: { 'android:name': className, 'tools:node': 'remove' } };
}

/** Removes the push support that expo-notifications adds. Reminders are local notifications. */
export const withoutRemoteNotifications: ConfigPlugin = (config) => {
  config = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application: Application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.provider = upsertComponents(
      application.provider,
      PROVIDERS.map(createRemovalMarker),
    );
    application.receiver = upsertComponents(
      application.receiver,
      RECEIVERS.map(createRemovalMarker),
    );
    application.service = upsertComponents(application.service, SERVICES.map(createRemovalMarker));
    return modConfig;
  });
};
