import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { type DateTimePickerProps, NativeDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

const props: DateTimePickerProps = {
  mode: 'time',
  value: new Date('2027-06-10T21:00'),
  accentColor: 'brown',
  onChange: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  render(<NativeDateTimePicker {...props} />);
});

it('reports a selection and closes', () => {
  const selectedDate = new Date('2027-06-10T22:15');
  const nativeEvent = { timestamp: selectedDate.getTime(), utcOffset: 60 };
  openDialog.mock.lastCall?.[0].onValueChange?.({ nativeEvent }, selectedDate);
  expect(props.onChange).toHaveBeenCalledWith(selectedDate);
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it('closes without a change when it is dismissed', () => {
  openDialog.mock.lastCall?.[0].onDismiss?.();
  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog on a later render', () => {
  screen.rerender(<NativeDateTimePicker {...props} onClose={jest.fn()} />);
  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('dismisses the dialog when it unmounts', () => {
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
