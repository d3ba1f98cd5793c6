import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export interface SystemUiService {
  keepSplashVisible(): void;
  hideSplash(): void;
  /** Sets the scheme of native dialogs, pickers and the keyboard. */
  setAppearance(appearance: 'auto' | 'light' | 'dark'): void;
  setRootBackground(color: string): void;
}

export const nativeSystemUi: SystemUiService = {
  keepSplashVisible: () => void SplashScreen.preventAutoHideAsync(),
  hideSplash: () => SplashScreen.hide(),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'auto' ? 'unspecified' : appearance),
  setRootBackground: (color) => void setBackgroundColorAsync(color),
};
