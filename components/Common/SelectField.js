import {OptionSheet} from './OptionSheet';
import {PickerField} from './PickerField';
import {useSheet} from './useSheet';

/** A field whose value is one of `options` (see `OptionSheet`). */
export function SelectField({
  label,
  options,
  value = null,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}) {
  const sheet = useSheet();
  return (
    <>
      <PickerField
        label={label}
        text={options.find(option => option.value === value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={sheet.open}
        {...fieldProps}
      />
      <OptionSheet
        {...sheet.props}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
