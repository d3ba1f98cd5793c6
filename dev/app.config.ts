// Expo transpiles this file only. The hook lets it import the root's TypeScript config.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import rootConfig from '../app.config';

const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } = rootConfig;

// This project only serves JavaScript. Icons and plugins belong to the root's native build.
const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  extra: { router: { sitemap: false } },
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: rootConfig.ios?.bundleIdentifier },
  android: { package: rootConfig.android?.package },
  web: { output: 'single', lang: 'en-GB', favicon: '../assets/images/icon.png' },
};

export default config;
