import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import {
  createTemporaryDirectory,
  prebuildCopy,
  PROJECT_ROOT,
  readText,
  removeDirectory,
} from './project';
import { dependencies } from '../../package.json';
import { FONTS } from '../../src/constants/typography';

const USED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.health.READ_EXERCISE',
];

const directory = createTemporaryDirectory();
const mainDirectory = path.join(directory, 'android/app/src/main');
let manifest: AndroidConfig.Manifest.AndroidManifest;
let application: AndroidConfig.Manifest.ManifestApplication;

function listPermissions({ manifest: root }: AndroidConfig.Manifest.AndroidManifest) {
  return (root['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    isRemoved: $['tools:node'] === 'remove',
  }));
}

function readLibraryManifests() {
  return Promise.all(
    Object.keys(dependencies)
      .map((name) =>
        path.join(PROJECT_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
      )
      .filter((filePath) => fs.existsSync(filePath))
      .map((filePath) => AndroidConfig.Manifest.readAndroidManifestAsync(filePath)),
  );
}

function readXmlResource(reference: string | undefined) {
  return XML.parseXMLAsync(readText(mainDirectory, 'res', `${reference?.replace('@', '')}.xml`));
}

beforeAll(async () => {
  prebuildCopy(directory, 'android');
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
});

afterAll(() => removeDirectory(directory));

it('keeps only the used permissions of the app and its npm libraries', async () => {
  const permissions = [manifest, ...(await readLibraryManifests())].flatMap(listPermissions);
  const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const keptNames = permissions
    .map(({ name }) => name)
    .filter((name) => !removedNames.includes(name));
  expect(new Set(keptNames)).toEqual(new Set(USED_PERMISSIONS));
});

it.each([
  ['provider', 'com.google.firebase.provider.FirebaseInitProvider'],
  ['receiver', 'com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  ['service', 'com.google.firebase.messaging.FirebaseMessagingService'],
  ['service', 'expo.modules.notifications.service.ExpoFirebaseMessagingService'],
])('removes the %s %s', (element, className) => {
  expect(application).toHaveProperty(
    element,
    expect.arrayContaining([{ $: { 'android:name': className, 'tools:node': 'remove' } }]),
  );
});

describe('Auto Backup', () => {
  const expectedRules = { include: [{ $: { domain: 'file', path: 'backup/' } }] };

  it('is enabled', () => {
    expect(application.$['android:allowBackup']).toBe('true');
  });

  it('includes only the backup directory on Android 11 and earlier', async () => {
    expect(await readXmlResource(application.$['android:fullBackupContent'])).toEqual({
      'full-backup-content': expectedRules,
    });
  });

  it('includes only the backup directory in cloud backups and device transfers', async () => {
    expect(await readXmlResource(application.$['android:dataExtractionRules'])).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [expectedRules],
        'device-transfer': [expectedRules],
      },
    });
  });
});

describe('Health Connect', () => {
  function handlesAction(component: object, action: string) {
    return JSON.stringify(component).includes(`"${action}"`);
  }

  it('has its minimum SDK version', () => {
    expect(readText(directory, 'android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  it('sends the rationale intent to the privacy activity alone', () => {
    const activities = application.activity?.filter((activity) =>
      handlesAction(activity, 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE'),
    );
    expect(activities).toMatchObject([{ $: { 'android:name': '.HealthPrivacyActivity' } }]);
  });

  it('sends the permission-usage intent to the privacy activity alone', () => {
    const aliases = application['activity-alias']?.filter((alias) =>
      handlesAction(alias, 'android.intent.action.VIEW_PERMISSION_USAGE'),
    );
    expect(aliases).toMatchObject([{ $: { 'android:targetActivity': '.HealthPrivacyActivity' } }]);
  });

  it('opens the privacy route from that activity', () => {
    expect(readText(mainDirectory, 'java/app/tawny/HealthPrivacyActivity.kt')).toContain(
      'Uri.parse("tawny://privacy")',
    );
  });
});

describe('the widget', () => {
  it('has a receiver', () => {
    expect(application.receiver?.map(({ $ }) => $['android:name'])).toContain('.widget.Tonight');
  });

  it('replaces the library’s image provider, under the same authority', () => {
    const libraryManifest = readText(
      PROJECT_ROOT,
      'node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml',
    );
    const [, className, authority] =
      /<provider\s+android:name="(.+)"\s+android:authorities="(.+)"/.exec(libraryManifest) ?? [];
    expect(application).toHaveProperty(
      'provider',
      expect.arrayContaining([
        {
          $: { 'android:name': `com.reactnativeandroidwidget${className}`, 'tools:node': 'remove' },
        },
        {
          $: {
            'android:name': '.WidgetImageProvider',
            'android:authorities': authority,
            'android:exported': 'true',
          },
        },
      ]),
    );
  });

  it('has the source of its image provider', () => {
    expect(readText(mainDirectory, 'java/app/tawny/WidgetImageProvider.kt')).toContain(
      'class WidgetImageProvider : RNWidgetImageProvider()',
    );
  });

  it('can query the default launcher', () => {
    expect(JSON.stringify(manifest.manifest.queries)).toContain('android.intent.category.HOME');
  });

  it('updates every 30 minutes, so that it rolls over without the app', async () => {
    expect(await readXmlResource('@xml/widgetprovider_tonight')).toMatchObject({
      'appwidget-provider': { $: { 'android:updatePeriodMillis': '1800000' } },
    });
  });

  it.each([FONTS.serif, FONTS.semibold])('has the font %s', (fontFamily) => {
    expect(fs.readdirSync(path.join(mainDirectory, 'assets/fonts'))).toContain(`${fontFamily}.ttf`);
  });
});
