import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import { usePalette } from '../../src/components/ui';
import { LIGHT_PALETTE } from '../../src/constants/colors';
import { RADII, SPACING } from '../../src/constants/layout';
import { FONTS } from '../../src/constants/typography';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Like the native picker, it reports only a complete value within the range. */
export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const palette = usePalette();
  const pattern = INPUT_PATTERNS[mode];
  return (
    <input
      aria-label={`Choose a ${mode}`}
      type={mode}
      required
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) =>
        target.validity.valid && onChange(parse(target.value, pattern, value))
      }
      style={{
        marginBottom: SPACING.md,
        padding: SPACING.lg,
        border: 'none',
        borderRadius: RADII.tile,
        font: `17px ${FONTS.regular}`,
        color: palette.text,
        background: palette.inset,
        colorScheme: palette === LIGHT_PALETTE ? 'light' : 'dark',
      }}
    />
  );
}
