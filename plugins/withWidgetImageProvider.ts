import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { upsertComponents } from './upsertComponents';
import { withAndroidFile } from './withAndroidFile';

const CLASS_NAME = 'WidgetImageProvider';
const LIBRARY_CLASS_NAME = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const HOME_CATEGORY = 'android.intent.category.HOME';

interface Provider {
  $: Record<string, string>;
}

/** Expo's manifest type omits `<provider>`. */
type Application = AndroidConfig.Manifest.ManifestApplication & { provider?: Provider[] };

const PROVIDERS: Provider[] = [
  { $: { 'android:name': LIBRARY_CLASS_NAME, 'tools:node': 'remove' } },
  {
    $: {
      'android:name': `.${CLASS_NAME}`,
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      // The launcher opens the image from its own process, without a URI grant.
      'android:exported': 'true',
    },
  },
];

/** Without this query, Android 11 and later hide the default launcher from the app. */
const LAUNCHER_QUERY = {
  intent: [
    {
      action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
      category: [{ $: { 'android:name': HOME_CATEGORY } }],
    },
  ],
};

function createProviderSource(androidPackage: string): string {
  return `package ${androidPackage}

import android.content.Intent
import android.content.pm.ApplicationInfo
import android.content.pm.PackageManager
import android.net.Uri
import android.os.ParcelFileDescriptor
import ${LIBRARY_CLASS_NAME}
import java.io.FileNotFoundException

class ${CLASS_NAME} : RNWidgetImageProvider() {
  override fun openFile(uri: Uri, mode: String): ParcelFileDescriptor? {
    if (!isCallerAllowed()) throw FileNotFoundException("The caller is not a widget host.")
    return super.openFile(uri, mode)
  }

  private fun isCallerAllowed(): Boolean {
    val caller = callingPackage ?: return false
    val packageManager = context?.packageManager ?: return false
    val homeIntent = Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME)
    val launcher = packageManager.resolveActivity(homeIntent, PackageManager.MATCH_DEFAULT_ONLY)
    if (caller == launcher?.activityInfo?.packageName) return true

    return try {
      (packageManager.getApplicationInfo(caller, 0).flags and ApplicationInfo.FLAG_SYSTEM) != 0
    } catch (error: PackageManager.NameNotFoundException) {
      false
    }
  }
}
`;
}

/**
 * Serves the widget's image to the default launcher and to system apps only. The provider of
 * react-native-android-widget serves it to every app, under a predictable name.
 */
export const withWidgetImageProvider: ConfigPlugin = (config) => {
  const androidPackage = config.android?.package;
  if (!androidPackage) throw new Error('withWidgetImageProvider requires android.package.');

  config = withAndroidFile(config, {
    relativePath: `java/${androidPackage.replaceAll('.', '/')}/${CLASS_NAME}.kt`,
    contents: createProviderSource(androidPackage),
  });
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application: Application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.provider = upsertComponents(application.provider, PROVIDERS);
    const { queries } = manifest.manifest;
    if (!JSON.stringify(queries).includes(HOME_CATEGORY)) queries.push(LAUNCHER_QUERY);
    return modConfig;
  });
};
