import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';

import { RecoveryScreen } from './RecoveryScreen';
import { RootStack } from './RootStack';
import { FONTS } from '../../constants/typography';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../state';

const FONT_ASSETS = {
  ...Ionicons.font,
  [FONTS.serif]: require('../../../assets/fonts/Fraunces-Medium.ttf'),
  [FONTS.regular]: require('../../../assets/fonts/DMSans-Regular.ttf'),
  [FONTS.semibold]: require('../../../assets/fonts/DMSans-SemiBold.ttf'),
};

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function RootLayout(): ReactElement | null {
  const { systemUi } = useServices();
  const status = useAppState((state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoaded = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isLoaded) systemUi.hideSplash();
  }, [isLoaded, systemUi]);

  if (!isLoaded) return null;
  return status === 'ready' ? <RootStack /> : <RecoveryScreen />;
}
