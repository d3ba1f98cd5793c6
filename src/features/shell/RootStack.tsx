import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '../../components/ui';
import { selectIsOnboarded, useAppState } from '../../state';

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

const ROUTES_REQUIRING_PROFILE = [
  'article/[articleId]',
  'habits',
  'health',
  'history',
  'plan',
  'plan-editor',
  'settings',
  'subscription',
  '(sheets)/adjust-remaining',
  '(sheets)/backfill',
  '(sheets)/default-capacity',
  '(sheets)/habit',
  '(sheets)/mirror-check',
  '(sheets)/new-bottle',
  '(sheets)/night/[nightDate]',
  '(sheets)/target-depth',
];

const PUBLIC_ROUTES = ['privacy', 'sign-in', '(sheets)/import-backup'];

function renderRoute(name: string): ReactElement {
  return (
    <Stack.Screen
      key={name}
      name={name}
      options={name.startsWith('(sheets)') ? SHEET_OPTIONS : undefined}
    />
  );
}

export function RootStack(): ReactElement {
  const backgroundColor = usePalette().background;
  const isOnboarded = useAppState(selectIsOnboarded);
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor } }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={isOnboarded}>
        {ROUTES_REQUIRING_PROFILE.map(renderRoute)}
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" options={{ animation: 'none' }} />
      </Stack.Protected>
      {PUBLIC_ROUTES.map(renderRoute)}
    </Stack>
  );
}
