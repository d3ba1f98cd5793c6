import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDateTimePicker } from './dateTimePicker';

it('reports a selection and stays open', () => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  const selectedDate = new Date('2027-06-20T12:00');
  render(
    <NativeDateTimePicker
      mode="date"
      value={new Date('2027-06-14T12:00')}
      accentColor="brown"
      {...handlers}
    />,
  );

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, selectedDate);

  expect(handlers.onChange).toHaveBeenCalledWith(selectedDate);
  expect(handlers.onClose).not.toHaveBeenCalled();
});
