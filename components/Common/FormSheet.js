import {useState} from 'react';

import {BottomSheet} from './BottomSheet';
import {Confirmation} from './Confirmation';
import {createSubmitHandler} from './createSubmitHandler';
import {DISCARD_PROMPT} from './DiscardGuard';
import {SubmitButton} from './SubmitButton';

/**
 * A sheet around the react-hook-form `form`. It closes once `onSubmit` resolves, and asks before
 * typed text is discarded. `children(submitForm)` renders the fields.
 */
export function FormSheet({isVisible, title, form, submitLabel, onSubmit, onClose, children}) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {isDirty} = form.formState;
  const submitForm = createSubmitHandler(form, async values => {
    await onSubmit(values);
    onClose();
  });

  function resetSheet() {
    setIsConfirmingDiscard(false);
    form.reset();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={isConfirmingDiscard ? DISCARD_PROMPT.title : title}
      onClose={isDirty ? () => setIsConfirmingDiscard(!isConfirmingDiscard) : onClose}
      onHidden={resetSheet}>
      {isConfirmingDiscard ? (
        <Confirmation
          {...DISCARD_PROMPT}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      ) : (
        <>
          {children(submitForm)}
          <SubmitButton control={form.control} label={submitLabel} onPress={submitForm} />
        </>
      )}
    </BottomSheet>
  );
}
