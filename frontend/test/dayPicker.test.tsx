import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DayPicker } from '../platform/DayPicker';

const mockOpen = jest.fn();
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: (options) => mockOpen(options) },
}));

function openPicker() {
  if (Platform.OS === 'ios') return screen.getByLabelText('First day').props;
  fireEvent.press(screen.getByLabelText('First day: Sun 3 Oct 2027'));
  return mockOpen.mock.lastCall[0];
}

it("gives the system's calendar the day, and takes back the one picked at any hour", () => {
  const onChange = jest.fn();
  render(
    <DayPicker
      label="First day"
      value="2027-10-03"
      onChange={onChange}
      scheme="light"
      textStyle={{ color: 'black' }}
    />,
  );
  const { value, onValueChange } = openPicker();
  expect(value.toDateString()).toBe('Sun Oct 03 2027');

  onValueChange({}, new Date(2027, 9, 9, 0, 5));
  onValueChange({}, new Date(2027, 9, 10, 23, 55));
  expect(onChange.mock.calls).toEqual([['2027-10-09'], ['2027-10-10']]);
});
