import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDraft } from './draft';
import { OnboardingStep } from './OnboardingStep';
import { DepthPicker } from '../../components/DepthPicker';
import { Button } from '../../components/ui';

export function TargetScreen(): ReactElement {
  const { draft, updateDraft } = useDraft();
  return (
    <OnboardingStep
      stepNumber={2}
      overline="Your target"
      title="How deep would you like to go?"
      description="Depth is how much colour you add to your own skin tone. You can change it any time."
      footer={
        <Button
          label="Continue"
          variant="gold"
          onPress={() => router.navigate('/onboarding/color')}
        />
      }
    >
      <DepthPicker
        value={draft.targetDepth}
        onChange={(targetDepth) => updateDraft({ targetDepth })}
      />
    </OnboardingStep>
  );
}
