// Expo transpiles this file only. The hook lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { assertReleaseEnvironment } from './plugins/assertReleaseEnvironment';
import { BLOCKED_PERMISSIONS } from './plugins/blockedPermissions';
import { withAccentColor } from './plugins/withAccentColor';
import { withBackupRules } from './plugins/withBackupRules';
import { withHealthPrivacyActivity } from './plugins/withHealthPrivacyActivity';
import { withoutRemoteNotifications } from './plugins/withoutRemoteNotifications';
import { withWidgetImageProvider } from './plugins/withWidgetImageProvider';
import { DARK_PALETTE, LIGHT_PALETTE } from './src/constants/colors';
import { ANDROID_WIDGET_NAME, APP_GROUP } from './src/services/widgets/identifiers';

assertReleaseEnvironment(process.env);

const APP_ID = 'app.tawny';

const REQUIRED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
};

/** What the server holds about a user who signs in to manage deliveries. */
const COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeEmailAddress',
  'NSPrivacyCollectedDataTypePurchaseHistory',
  'NSPrivacyCollectedDataTypeUserID',
];

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  fonts: ['./assets/fonts/Fraunces-Medium.ttf', './assets/fonts/DMSans-SemiBold.ttf'],
  widgets: [
    {
      name: ANDROID_WIDGET_NAME,
      label: 'Tonight',
      description: 'See tonight’s drops and log them with one tap.',
      previewImage: './assets/images/widget-preview.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal',
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Tawny',
  slug: 'tawny',
  version: '1.0.0',
  scheme: 'tawny',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: './assets/images/icon.png',
  experiments: { reactCompiler: true },
  primaryColor: LIGHT_PALETTE.accent,
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    icon: { light: './assets/images/icon.png', dark: './assets/images/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    // Adds the key-value store and a private, empty container, without which iOS gives no iCloud
    // identity. The plugin of react-native-cloud-storage would make the container public.
    usesIcloudStorage: true,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
        NSPrivacyCollectedDataType: type,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    permissions: ['android.permission.health.READ_EXERCISE'],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    // This plugin writes the entitlements of `usesIcloudStorage`.
    ['expo-document-picker', { iCloudContainerEnvironment: 'Production' }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: LIGHT_PALETTE.accent },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 128,
        backgroundColor: LIGHT_PALETTE.background,
        dark: {
          image: './assets/images/splash-dark.png',
          backgroundColor: DARK_PALETTE.background,
        },
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Tawny reads your workouts, because swimming and sweat fade your colour faster. They stay on this phone.',
        // App Store Connect rejects an upload that links HealthKit without this key.
        NSHealthUpdateUsageDescription: 'Tawny never writes anything to Health.',
      },
    ],
    ['react-native-android-widget', ANDROID_WIDGETS],
    '@bacons/apple-targets',
  ],
};

// Mods run in reverse order of registration, so these see the output of every plugin above.
const LOCAL_PLUGINS = [
  withAccentColor,
  withBackupRules,
  withHealthPrivacyActivity,
  withoutRemoteNotifications,
  withWidgetImageProvider,
];

export default LOCAL_PLUGINS.reduce((result, withPlugin) => withPlugin(result), config);
