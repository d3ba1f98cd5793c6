import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

import { DARK_PALETTE, LIGHT_PALETTE } from '../src/constants/colors';

const COLOR_NAME = 'colorAccent';
const THEMES = [
  { withColors: withAndroidColors, value: LIGHT_PALETTE.accent },
  { withColors: withAndroidColorsNight, value: DARK_PALETTE.accent },
];

/** Tints Android's dialogs, date and time pickers and text cursor, which are teal by default. */
export const withAccentColor: ConfigPlugin = (config) => {
  for (const { withColors, value } of THEMES) {
    config = withColors(config, (modConfig) => {
      modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
        name: COLOR_NAME,
        value,
      });
      return modConfig;
    });
  }
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};
