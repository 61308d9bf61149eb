import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderInApp } from '../../testing/render';
import { Picker } from './Picker';

jest.mock('@react-native-community/datetimepicker', () => require('../../testing/pickerStandIn'));

/** The options that the platform's picker was given: iOS draws it in place, and Android opens a dialog. */
async function openPicker(props) {
  renderInApp(<Picker label="Ends" {...props} />);
  if (Platform.OS === 'ios') return (await screen.findByLabelText('Ends')).props;
  fireEvent.press(await screen.findByRole('button', { name: /^Ends/ }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("a time is shown and picked by the wall clock, whatever the phone's zone", async () => {
  const onChange = jest.fn();
  const { mode, value, onValueChange } = await openPicker({ mode: 'time', value: '08:30', onChange });
  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 8, 30]);
  onValueChange({}, new Date(2025, 0, 15, 23, 5));
  expect(onChange).toHaveBeenCalledWith('23:05');
});

test('so is a date', async () => {
  const onChange = jest.fn();
  const { mode, value, onValueChange } = await openPicker({ mode: 'date', value: '2027-03-10', onChange });
  expect([mode, value.toDateString()]).toEqual(['date', 'Wed Mar 10 2027']);
  onValueChange({}, new Date(2027, 11, 31, 23, 59));
  expect(onChange).toHaveBeenCalledWith('2027-12-31');
});
