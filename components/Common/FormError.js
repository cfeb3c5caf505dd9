import {useFormState} from 'react-hook-form';

import {FieldError} from './FieldError';

/** Shows the server's refusal of a form when it concerns no single field. */
export function FormError({control}) {
  const {errors} = useFormState({control});
  return <FieldError message={errors.root?.server?.message} />;
}
