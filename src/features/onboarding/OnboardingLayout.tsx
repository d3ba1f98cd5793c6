import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DraftContext, INITIAL_DRAFT, type OnboardingDraft } from './draft';
import { PaletteContext } from '../../components/ui';
import { DARK_PALETTE } from '../../constants/colors';

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'fade',
  contentStyle: { backgroundColor: DARK_PALETTE.background },
} as const;

/** Each step is a route, so the system's Back works. The answers are held here. */
export function OnboardingLayout(): ReactElement {
  const [draft, setDraft] = useState(INITIAL_DRAFT);

  function updateDraft(fields: Partial<OnboardingDraft>): void {
    setDraft((previous) => ({ ...previous, ...fields }));
  }

  return (
    <PaletteContext value={DARK_PALETTE}>
      <DraftContext value={{ draft, updateDraft }}>
        <Stack screenOptions={SCREEN_OPTIONS} />
      </DraftContext>
    </PaletteContext>
  );
}
