import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDraft } from './draft';
import { OnboardingStep } from './OnboardingStep';
import { Drop } from '../../components/Drop';
import { Button, OptionCard, OptionGroup } from '../../components/ui';
import { DARK_PALETTE, DEPTH_COLORS } from '../../constants/colors';

const LEVEL_OPTIONS = [
  {
    level: 0,
    title: 'None',
    description: 'Just my own skin tone',
    color: DARK_PALETTE.secondaryText,
  },
  { level: 1, title: 'Light', description: 'A trace of self-tan', color: DEPTH_COLORS[1] },
  { level: 2, title: 'Medium', description: 'A clear, even glow', color: DEPTH_COLORS[2] },
  { level: 3, title: 'Deep', description: 'Freshly bronzed', color: DEPTH_COLORS[3] },
];

export function InitialLevelScreen(): ReactElement {
  const { draft, updateDraft } = useDraft();
  return (
    <OnboardingStep
      stepNumber={3}
      overline="Your colour now"
      title="How much self-tan is on your skin today?"
      description="A rough guess is fine. You can check it against the mirror later."
      footer={
        <Button
          label="Continue"
          variant="gold"
          onPress={() => router.navigate('/onboarding/capacity')}
        />
      }
    >
      <OptionGroup label="Current colour">
        {LEVEL_OPTIONS.map(({ level, title, description, color }) => (
          <OptionCard
            key={level}
            title={title}
            description={description}
            leading={<Drop width={30} color={color} isOutlined={level === 0} />}
            isSelected={level === draft.initialLevel}
            onSelect={() => updateDraft({ initialLevel: level })}
          />
        ))}
      </OptionGroup>
    </OnboardingStep>
  );
}
