import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {Platform, StyleSheet} from 'react-native';

function InlinePicker({onChange, ...pickerProps}) {
  return (
    <DateTimePicker
      display={pickerProps.mode === 'time' ? 'spinner' : 'inline'}
      themeVariant="dark"
      onValueChange={(event, date) => onChange(date)}
      style={styles.picker}
      {...pickerProps}
    />
  );
}

// Android has no combined dialog, so `datetime` asks for the date and then for the time.
function openDialog({mode, value, onChange}) {
  DateTimePickerAndroid.open({
    mode: mode === 'time' ? 'time' : 'date',
    value,
    onValueChange: (event, date) => {
      onChange(date);
      if (mode === 'datetime') {
        openDialog({mode: 'time', value: date, onChange});
      }
    },
  });
}

/** Has either `InlinePicker` or `openDialog`. Both take `{mode, value, onChange}`. */
export const datePicker = Platform.OS === 'android' ? {openDialog} : {InlinePicker};

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
