import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, goBack } from '../../components/ui';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useActions } from '../../state';

export function DonePlanCard(): ReactElement {
  const { dismissDonePlan } = useActions();
  const runAction = useActionRunner();

  async function closePlan(): Promise<void> {
    await dismissDonePlan();
    goBack();
  }

  return (
    <EmptyState
      icon="checkmark-done-outline"
      title="Hope it was a lovely day"
      message="Your counts are back to your everyday colour."
    >
      <Button label="Plan another date" onPress={() => router.navigate('/plan-editor')} />
      <Button label="Close this plan" variant="secondary" onPress={() => runAction(closePlan)} />
    </EmptyState>
  );
}
