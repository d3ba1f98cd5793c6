import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { LevelPicker } from './LevelPicker';
import { Button, CheckRow, Divider, goBack, Sheet, Text } from '../../components/ui';
import { formatLevel } from '../../format';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { selectLevelChecks, selectNightDate, useActions, useAppState } from '../../state';

export function MirrorCheckSheet(): ReactElement {
  const { haptics } = useServices();
  const { saveLevelCheck } = useActions();
  const runAction = useActionRunner();
  const date = useAppState(selectNightDate);
  const savedCheck = useAppState(selectLevelChecks).find((check) => check.date === date);
  const [level, setLevel] = useState(savedCheck?.level ?? null);
  const [isExternal, setIsExternal] = useState(savedCheck?.isExternal ?? false);

  async function saveCheck(): Promise<Confirmation | void> {
    if (level === null) return;
    const undo = await saveLevelCheck({ date, level, isExternal });
    haptics.signalSuccess();
    goBack();
    return { message: `Colour set to ${formatLevel(level)}`, undo };
  }

  return (
    <Sheet
      title="How does your colour look?"
      subtitle={
        savedCheck
          ? 'This replaces the check you made earlier today.'
          : 'Judge the tan on top of your own skin tone, in daylight if you can.'
      }
      footer={
        <Button label="Save" isDisabled={level === null} onPress={() => runAction(saveCheck)} />
      }
    >
      <LevelPicker value={level} onChange={setLevel} />
      <View>
        <Divider />
        <CheckRow
          label="I used another tan or a remover"
          isChecked={isExternal}
          onToggle={() => setIsExternal(!isExternal)}
        />
        {isExternal && (
          <Text variant="caption" tone="secondaryText">
            This sets your colour without changing how we think the drops take on you.
          </Text>
        )}
      </View>
    </Sheet>
  );
}
