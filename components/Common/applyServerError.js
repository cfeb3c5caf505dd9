/**
 * Shows an ApiError in a react-hook-form `form`: each of its `fieldErrors` beside the field of that
 * name, and anything else as `errors.root.server`, which `FormError` renders.
 */
export function applyServerError(form, error) {
  const fieldErrors = Object.entries(error.fieldErrors ?? {});
  if (fieldErrors.length === 0) {
    form.setError('root.server', {type: error.code, message: error.message});
  }
  for (const [name, message] of fieldErrors) {
    const hasField = form.getValues(name) !== undefined;
    form.setError(hasField ? name : 'root.server', {type: error.code, message});
  }
}
