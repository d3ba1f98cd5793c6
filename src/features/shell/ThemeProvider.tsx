import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { PaletteContext } from '../../components/ui';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../constants/colors';
import { useServices } from '../../services/ServicesContext';
import { selectAppearance, useAppState } from '../../state';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { systemUi } = useServices();
  const appearance = useAppState(selectAppearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'auto' ? systemScheme : appearance;
  const palette = scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

  useEffect(() => systemUi.setAppearance(appearance), [systemUi, appearance]);
  useEffect(() => systemUi.setRootBackground(palette.background), [systemUi, palette]);

  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
