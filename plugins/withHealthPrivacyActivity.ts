import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { upsertComponents } from './upsertComponents';
import { withAndroidFile } from './withAndroidFile';

const CLASS_NAME = 'HealthPrivacyActivity';

/** Receives the intent on Android 13 and earlier. */
const ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': `.${CLASS_NAME}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Receives the intent on Android 14 and later. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': '.ViewPermissionUsageActivity',
    'android:exported': 'true' as const,
    'android:targetActivity': `.${CLASS_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

function createActivitySource(androidPackage: string, privacyUrl: string): string {
  return `package ${androidPackage}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${CLASS_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse("${privacyUrl}"), this, MainActivity::class.java))
    finish()
  }
}
`;
}

/**
 * Turns Health Connect's privacy-policy intents into a link to the Privacy screen. It replaces the
 * plugin of react-native-health-connect, which sends them to MainActivity, where React Native
 * ignores an intent that has no URL.
 */
export const withHealthPrivacyActivity: ConfigPlugin = (config) => {
  const androidPackage = config.android?.package;
  if (!androidPackage) throw new Error('withHealthPrivacyActivity requires android.package.');

  config = withAndroidFile(config, {
    relativePath: `java/${androidPackage.replaceAll('.', '/')}/${CLASS_NAME}.kt`,
    contents: createActivitySource(androidPackage, `${config.scheme}://privacy`),
  });
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = upsertComponents(application.activity, [ACTIVITY]);
    application['activity-alias'] = upsertComponents(application['activity-alias'], [
      ACTIVITY_ALIAS,
    ]);
    return modConfig;
  });
};
