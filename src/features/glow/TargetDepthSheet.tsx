import { useState, type ReactElement } from 'react';

import { DepthPicker } from '../../components/DepthPicker';
import { Button, goBack, Sheet } from '../../components/ui';
import { DEPTH_NAMES } from '../../constants/labels';
import { formatDate } from '../../format';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { selectResolvedPlan, selectTargetDepth, useActions, useAppState } from '../../state';

export function TargetDepthSheet(): ReactElement {
  const { setTargetDepth } = useActions();
  const runAction = useActionRunner();
  const plan = useAppState(selectResolvedPlan);
  const [depth, setDepth] = useState(useAppState(selectTargetDepth));

  async function saveDepth(): Promise<Confirmation> {
    await setTargetDepth(depth);
    goBack();
    return { message: `Target set to ${DEPTH_NAMES[depth]}` };
  }

  return (
    <Sheet
      title="Target depth"
      subtitle={
        plan?.phase === 'upcoming'
          ? `Your everyday colour. Your plan for ${formatDate(plan.eventDate, 'dayMonth')} keeps its own depth.`
          : 'The colour you’d like every day.'
      }
      footer={<Button label="Save" onPress={() => runAction(saveDepth)} />}
    >
      <DepthPicker value={depth} onChange={setDepth} />
    </Sheet>
  );
}
