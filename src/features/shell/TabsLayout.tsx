import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, TABS } from './TabBar';
import { selectIsOnboarded, useAppState } from '../../state';

// Frozen tabs do not render again when a Log changes the store.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

export function TabsLayout(): ReactElement {
  const isOnboarded = useAppState(selectIsOnboarded);
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={SCREEN_OPTIONS}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
