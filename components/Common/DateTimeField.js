import {useServices} from '../../services/ServicesContext';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {formatDateTime, formatTime} from './formatting';
import {PickerField} from './PickerField';
import {useSheet} from './useSheet';

const FORMATTERS = {datetime: formatDateTime, time: formatTime};

/**
 * Edits the Date `value` with the system's picker: a dialog on Android, a sheet elsewhere.
 * `Trigger` is the control that opens it, and receives `label`, `text` and `onPress`.
 */
export function DateTimeField({
  label,
  value,
  onChange,
  mode = 'datetime',
  Trigger = PickerField,
  ...fieldProps
}) {
  const {InlinePicker, openDialog} = useServices().datePicker;
  const sheet = useSheet();
  const pickerProps = {value, mode, onChange};
  return (
    <>
      <Trigger
        label={label}
        text={FORMATTERS[mode](value)}
        icon={mode === 'time' ? 'clock-outline' : 'calendar-blank-outline'}
        onPress={InlinePicker ? sheet.open : () => openDialog(pickerProps)}
        {...fieldProps}
      />
      {InlinePicker && (
        <BottomSheet {...sheet.props} title={label}>
          <InlinePicker {...pickerProps} />
          <Button label="Done" onPress={sheet.close} />
        </BottomSheet>
      )}
    </>
  );
}
