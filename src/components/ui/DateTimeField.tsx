import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { usePalette } from './palette';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { useServices } from '../../services/ServicesContext';

interface DateTimeFieldProps extends Omit<DateTimePickerProps, 'accentColor' | 'onClose'> {
  label: string;
  valueText: string;
}

const MODE_ICONS: Record<DateTimePickerProps['mode'], IconName> = {
  date: 'calendar-outline',
  time: 'time-outline',
};

/** A list row that opens the platform's date or time picker. */
export function DateTimeField({
  label,
  valueText,
  ...pickerProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { accent } = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ListRow
        icon={MODE_ICONS[pickerProps.mode]}
        title={label}
        subtitle={valueText}
        isExpanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker {...pickerProps} accentColor={accent} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}
