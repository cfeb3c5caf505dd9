import {FormTextField} from './FormTextField';

/** The form field `email`, with its keypad and autofill. */
export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
