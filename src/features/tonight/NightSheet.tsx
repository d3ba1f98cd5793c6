import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useNightLogger } from './useNightLogger';
import { DropStepper } from '../../components/DropStepper';
import { Button, goBack, Sheet, TextButton } from '../../components/ui';
import { isLocalDate } from '../../engine';
import { formatRelativeNight } from '../../format';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { selectLog, selectTonight, useActions, useAppState, type LogSource } from '../../state';

const SOURCE_DESCRIPTIONS: Record<LogSource, string> = {
  app: 'Logged in the app',
  widget: 'Logged from the widget',
  control: 'Logged from Control Centre',
  backfill: 'Added afterwards',
};

/** Corrects or deletes a logged night. */
export function NightSheet(): ReactElement {
  const params = useLocalSearchParams<{ nightDate: string }>();
  const tonight = useAppState(selectTonight);
  const nightDate = isLocalDate(params.nightDate) ? params.nightDate : tonight.nightDate;
  const log = useAppState((state) => selectLog(state, nightDate));
  const { deleteNight } = useActions();
  const logNight = useNightLogger();
  const runAction = useActionRunner();
  const [drops, setDrops] = useState(log?.drops ?? tonight.recommendation.drops);

  async function saveLog(): Promise<Confirmation | void> {
    const confirmation = await logNight(nightDate, drops);
    goBack();
    return confirmation;
  }

  async function deleteLog(): Promise<Confirmation> {
    const undo = await deleteNight(nightDate);
    goBack();
    return { message: 'Night deleted', undo };
  }

  return (
    <Sheet
      title={formatRelativeNight(nightDate, tonight.nightDate)}
      subtitle={log ? SOURCE_DESCRIPTIONS[log.source] : 'Not logged yet'}
      footer={
        <>
          <Button label="Save" onPress={() => runAction(saveLog)} />
          {log && (
            <TextButton
              label="Delete this night"
              tone="error"
              onPress={() => runAction(deleteLog)}
            />
          )}
        </>
      }
    >
      <DropStepper drops={drops} onChange={setDrops} />
    </Sheet>
  );
}
