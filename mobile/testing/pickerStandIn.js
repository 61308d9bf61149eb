import { View } from 'react-native';

// Stands in for datetimepicker, which needs its native module. It shows what the app asks of the library.

export default function DateTimePicker(props) {
  return <View {...props} />;
}

export const DateTimePickerAndroid = { open: jest.fn() };
