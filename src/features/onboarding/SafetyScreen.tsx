import { useState, type ReactElement } from 'react';

import { useDraft } from './draft';
import { OnboardingStep } from './OnboardingStep';
import { SunNotice } from '../../components/SunNotice';
import { Button, CheckRow, ListGroup, ListRow } from '../../components/ui';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useActions } from '../../state';

export function SafetyScreen(): ReactElement {
  const { draft } = useDraft();
  const { completeOnboarding } = useActions();
  const runAction = useActionRunner();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  return (
    <OnboardingStep
      stepNumber={5}
      overline="Before you start"
      title="A few things to know"
      footer={
        <>
          <CheckRow
            label="I understand I still need sunscreen"
            isChecked={isAcknowledged}
            onToggle={() => setIsAcknowledged(!isAcknowledged)}
          />
          <Button
            label="Show tonight’s drops"
            variant="gold"
            isDisabled={!isAcknowledged}
            onPress={() => runAction(() => completeOnboarding(draft))}
          />
        </>
      }
    >
      <SunNotice />
      <ListGroup>
        <ListRow
          icon="bandage-outline"
          title="Patch test first"
          subtitle="A small hidden area, 24 to 48 hours ahead."
        />
        <ListRow
          icon="hand-left-outline"
          title="Mix in your palm"
          subtitle="Blend the drops into your moisturiser, smooth on, then wash your hands."
        />
        <ListRow
          icon="eye-off-outline"
          title="Avoid eyes and lips"
          subtitle="The drops are for outer skin only."
        />
        <ListRow
          icon="reader-outline"
          title="Never exceed the label"
          subtitle="If it allows fewer drops than Tawny suggests, follow the label."
        />
      </ListGroup>
    </OnboardingStep>
  );
}
