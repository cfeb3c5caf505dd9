import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';

import {datePicker} from '../../../services/device/datePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  // The service reads Platform.OS on import, after this factory has run.
  require('react-native').Platform.OS = 'android';
  return {DateTimePickerAndroid: {open: jest.fn()}};
});

test('on Android, the time dialog follows the date dialog and starts from its date', () => {
  const onChange = jest.fn();
  const pickedDay = new Date(2027, 0, 12, 9);
  const pickedTime = new Date(2027, 0, 12, 18);
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  datePicker.openDialog({mode: 'datetime', value: new Date(2027, 0, 8, 9), onChange});
  getOpenDialog().onValueChange({}, pickedDay);
  expect(getOpenDialog()).toMatchObject({mode: 'time', value: pickedDay});
  getOpenDialog().onValueChange({}, pickedTime);

  expect(onChange).toHaveBeenLastCalledWith(pickedTime);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
});
