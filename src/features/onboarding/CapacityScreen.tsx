import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useDraft } from './draft';
import { OnboardingStep } from './OnboardingStep';
import { Button, ListGroup, ListRow, SwitchRow, TextField } from '../../components/ui';
import { CAPACITY_HINT, CLOUD_LABELS } from '../../constants/labels';
import { useServices } from '../../services/ServicesContext';
import { parseCapacity, selectAccountEmail, useAppState } from '../../state';

export function CapacityScreen(): ReactElement {
  const { cloud } = useServices();
  const { draft, updateDraft } = useDraft();
  const accountEmail = useAppState(selectAccountEmail);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function submitCapacity(): void {
    const result = parseCapacity(draft.capacityText);
    if (!result.isValid) return setErrorMessage(result.message);
    updateDraft({ capacityDrops: result.value });
    router.navigate('/onboarding/safety');
  }

  return (
    <OnboardingStep
      stepNumber={4}
      overline="Your bottle"
      title="How many drops does it hold?"
      description="Tawny counts down as you log, and tells you when you’ll run out."
      footer={<Button label="Continue" variant="gold" onPress={submitCapacity} />}
    >
      <TextField
        label="Bottle size"
        unit="drops"
        hint={CAPACITY_HINT}
        errorMessage={errorMessage}
        inputMode="numeric"
        selectTextOnFocus
        value={draft.capacityText}
        onChangeText={(capacityText) => {
          setErrorMessage(null);
          updateDraft({ capacityText });
        }}
        onSubmitEditing={submitCapacity}
      />
      <ListGroup>
        <SwitchRow
          icon="cloud-outline"
          {...CLOUD_LABELS[cloud.kind]}
          value={draft.isSyncEnabled}
          onChange={(isSyncEnabled) => updateDraft({ isSyncEnabled })}
        />
        {accountEmail === null ? (
          <ListRow
            icon="cube-outline"
            title="Sign in for deliveries"
            subtitle="Optional, if you have a subscription"
            onPress={() => router.navigate('/sign-in')}
          />
        ) : (
          <ListRow icon="checkmark-circle-outline" title="Signed in" subtitle={accountEmail} />
        )}
      </ListGroup>
    </OnboardingStep>
  );
}
