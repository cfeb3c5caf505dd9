import {ApiError} from '../../services/api/errors';
import {applyServerError} from './applyServerError';

/** Returns a handler that validates `form`, awaits `submitValues` and shows its failure in the form. */
export function createSubmitHandler(form, submitValues) {
  const submitForm = form.handleSubmit(async values => {
    try {
      await submitValues(values);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        form.setError('root.server', {message: 'Something went wrong. Try again.'});
        throw error;
      }
      applyServerError(form, error);
    }
  });
  // The keyboard's return key stays enabled while the submit button shows its spinner.
  return form.formState.isSubmitting ? undefined : submitForm;
}
