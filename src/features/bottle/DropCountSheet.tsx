import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, goBack, Row, Sheet, TextField } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { formatCount } from '../../format';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import type { ParseResult } from '../../state';

export interface DropCountField {
  label: string;
  hint: string;
  presets: readonly { label: string; drops: number }[];
  parseText(text: string): ParseResult;
}

interface DropCountSheetProps {
  title: string;
  subtitle: string;
  field: DropCountField;
  initialDrops: number;
  submitLabel: string;
  onSubmit(drops: number): Promise<Confirmation | void>;
}

/** A sheet that asks for one number of drops, typed or chosen from presets. */
export function DropCountSheet({
  title,
  subtitle,
  field,
  initialDrops,
  submitLabel,
  onSubmit,
}: DropCountSheetProps): ReactElement {
  const runAction = useActionRunner();
  const [text, setText] = useState(String(initialDrops));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const selectedPreset = field.presets.find(({ drops }) => String(drops) === text);

  function changeText(nextText: string): void {
    setErrorMessage(null);
    setText(nextText);
  }

  async function submitText(): Promise<Confirmation | void> {
    const result = field.parseText(text);
    if (!result.isValid) return setErrorMessage(result.message);
    const confirmation = await onSubmit(result.value);
    goBack();
    return confirmation;
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={<Button label={submitLabel} onPress={() => runAction(submitText)} />}
    >
      <TextField
        label={field.label}
        hint={field.hint}
        unit="drops"
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        errorMessage={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={() => runAction(submitText)}
      />
      <Row role="radiogroup" aria-label="Quick choices" gap={SPACING.sm} shouldWrap>
        {field.presets.map((preset) => (
          <View key={preset.label} style={styles.preset}>
            <Chip
              role="radio"
              label={preset.label}
              accessibleName={`${preset.label}, ${formatCount(preset.drops, 'drop')}`}
              isSelected={preset === selectedPreset}
              onPress={() => changeText(String(preset.drops))}
            />
          </View>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ preset: { flexGrow: 1 } });
