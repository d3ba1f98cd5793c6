import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OnboardingStep } from './OnboardingStep';
import { DropCluster } from '../../components/DropCluster';
import { Button, ListGroup, ListRow, TextButton } from '../../components/ui';

export function WelcomeScreen(): ReactElement {
  return (
    <OnboardingStep
      stepNumber={1}
      illustration={<DropCluster size={104} />}
      overline="Welcome to Tawny"
      title="The right number of drops, every night"
      description="For self-tan drops that you mix into your night moisturiser."
      footer={
        <>
          <Button
            label="Get started"
            variant="gold"
            onPress={() => router.navigate('/onboarding/target')}
          />
          <TextButton
            label="Restore from a backup"
            onPress={() => router.navigate('/import-backup')}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          icon="water-outline"
          title="One tap a night"
          subtitle="A count worked out from your colour"
        />
        <ListRow
          icon="calendar-outline"
          title="Ready for the day"
          subtitle="Plan your colour to peak on a date"
        />
        <ListRow
          icon="lock-closed-outline"
          title="Private and offline"
          subtitle="No tracking, and no account needed"
        />
      </ListGroup>
    </OnboardingStep>
  );
}
