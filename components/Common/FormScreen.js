import {createSubmitHandler} from './createSubmitHandler';
import {DiscardGuard} from './DiscardGuard';
import {NavigationBar} from './NavigationBar';
import {Screen} from './Screen';
import {SubmitButton} from './SubmitButton';

/**
 * A screen around the react-hook-form `form`, with its button above the keyboard. It asks before
 * typed text is discarded, except while `onSubmit` runs, which may therefore leave the screen.
 */
export function FormScreen({title, subtitle, form, submitLabel, onSubmit, children}) {
  const {isDirty, isSubmitting} = form.formState;
  return (
    <Screen
      isScrollable
      header={<NavigationBar title={title} subtitle={subtitle} />}
      footer={
        <SubmitButton
          control={form.control}
          label={submitLabel}
          onPress={createSubmitHandler(form, onSubmit)}
        />
      }>
      {children}
      <DiscardGuard isDirty={isDirty && !isSubmitting} />
    </Screen>
  );
}
