import {FormTextField} from './FormTextField';
import {MIN_PASSWORD_LENGTH} from './schemas';

/** A password form field. `isNew` lets the password manager suggest and save one. */
export function PasswordField({isNew = false, ...fieldProps}) {
  return (
    <FormTextField
      name="password"
      label="Password"
      secureTextEntry
      placeholder={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      {...fieldProps}
    />
  );
}
