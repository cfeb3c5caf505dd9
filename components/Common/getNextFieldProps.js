/** Returns the input props that make the return key focus the field `nextName` of `form`. */
export function getNextFieldProps(form, nextName) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
