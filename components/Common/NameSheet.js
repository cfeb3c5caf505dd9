import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {FormSheet} from './FormSheet';
import {FormTextField} from './FormTextField';
import {createTextSchema} from './schemas';

const nameSchema = z.object({name: createTextSchema('Enter a name')});

/** A sheet that asks for one name, starting from `name`. `onSubmit(name)` returns a promise. */
export function NameSheet({label, hint, name = '', submitLabel = 'Save', onSubmit, ...sheetProps}) {
  const form = useForm({resolver: zodResolver(nameSchema), values: {name}});
  return (
    <FormSheet
      form={form}
      submitLabel={submitLabel}
      onSubmit={values => onSubmit(values.name)}
      {...sheetProps}>
      {submitForm => (
        <FormTextField
          control={form.control}
          name="name"
          label={label}
          hint={hint}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      )}
    </FormSheet>
  );
}
