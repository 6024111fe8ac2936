import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateInput } from './date-input';

const mockInline = jest.fn(() => null);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => mockInline(props),
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Both pickers take and give a moment, which they show on the device's wall clock.
test.each([
  ['date', '2027-03-28', new Date(2027, 2, 28, 12), new Date(2027, 2, 10, 0, 5), '2027-03-10'],
  ['date', '2027-03-28', new Date(2027, 2, 28, 12), new Date(2027, 2, 10, 23, 55), '2027-03-10'],
  ['time', '02:30', new Date(2001, 0, 15, 2, 30), new Date(2001, 0, 15, 20, 0), '20:00'],
])('a %s goes to the picker and back as the wall clock has it', async (mode, value, shown, picked, expected) => {
  const onChange = jest.fn();
  await render(<DateInput label="When" mode={mode} value={value} shownValue={value} locale="ar" onChange={onChange} />);
  await fireEvent.press(screen.getByRole('button', { name: 'When' }));
  const [picker] = (Platform.OS === 'android' ? DateTimePickerAndroid.open : mockInline).mock.lastCall;
  expect(picker).toMatchObject({ mode, value: shown });
  await act(() => picker.onValueChange({ nativeEvent: { timestamp: picked.getTime() } }, picked));
  expect(onChange.mock.calls).toEqual([[expected]]);
});
