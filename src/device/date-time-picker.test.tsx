import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { Picker } = dateTimePicker;
const nativePicker = Platform.select({ ios: NativePicker, android: DateTimePickerAndroid.open });

beforeEach(() => jest.clearAllMocks());

it('shows the wall-clock fields in UTC', () => {
  render(<Picker mode="time" value="2027-03-14T02:30" />);

  expect(nativePicker.mock.lastCall[0]).toMatchObject({
    value: new Date('2027-03-14T02:30:00Z'),
    timeZoneName: 'UTC',
  });
});

it('reports the picked UTC fields as a wall-clock value', () => {
  const onChange = jest.fn();
  render(<Picker mode="time" value="2027-03-14T02:30" onChange={onChange} />);

  nativePicker.mock.lastCall[0].onValueChange({}, new Date('2027-03-14T09:05:00Z'));

  expect(onChange).toHaveBeenCalledWith('2027-03-14T09:05');
});

it('does not reopen the Android dialog when a callback changes', () => {
  const { rerender } = render(<Picker mode="date" value="2027-03-14T12:00" onChange={jest.fn()} />);

  rerender(<Picker mode="date" value="2027-03-14T12:00" onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});
