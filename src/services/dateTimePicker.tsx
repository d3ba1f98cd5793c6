import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** The picker is open while it is mounted: inline on iOS, as a dialog on Android. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accentColor: string;
  onChange(value: Date): void;
  /** Called when the picker has closed itself and must be unmounted. */
  onClose(): void;
}

function InlinePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Uses the imperative API, because the library's component reopens the dialog on each render. */
function DialogPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const finishDialog = useEffectEvent((selectedDate?: Date) => {
    if (selectedDate) onChange(selectedDate);
    onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => finishDialog(date),
      onDismiss: () => finishDialog(),
      onError: () => finishDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const NativeDateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
