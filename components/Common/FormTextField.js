import {useController} from 'react-hook-form';

import {TextField} from './TextField';

/** A `TextField` bound to the react-hook-form field `name`. */
export function FormTextField({control, name, ...fieldProps}) {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      isInvalid={fieldState.invalid}
      {...fieldProps}
    />
  );
}
