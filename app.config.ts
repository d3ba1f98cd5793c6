import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tawny',
  slug: 'tawny',
  version: '1.0.0',
  scheme: 'tawny',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  ios: { bundleIdentifier: 'app.tawny' },
  android: { package: 'app.tawny' },
  plugins: ['expo-router'],
};

export default config;
