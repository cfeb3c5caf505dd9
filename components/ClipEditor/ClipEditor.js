import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {createSubmitHandler} from '../Common/createSubmitHandler';
import {DiscardGuard} from '../Common/DiscardGuard';
import {FieldError} from '../Common/FieldError';
import {NavigationBar} from '../Common/NavigationBar';
import {Screen} from '../Common/Screen';
import {SegmentedControl} from '../Common/SegmentedControl';
import {SubmitButton} from '../Common/SubmitButton';
import {useSheet} from '../Common/useSheet';
import {hasClip, toggleClips, upsertClip} from './clipEditing';
import {ClipOrderList} from './ClipOrderList';
import {ClipSheet} from './ClipSheet';
import {SelectionBar} from './SelectionBar';
import {SequencePreview} from './SequencePreview';

/**
 * A two-step screen that fills the field `clips` of the react-hook-form `form`: pick, then order.
 * `renderPicker(gridProps)` passes its argument on to a MomentGrid. `children` are the form's
 * other fields, shown above the ordered clips.
 */
export function ClipEditor({
  title,
  form,
  pickLabel,
  orderLabel,
  submitLabel,
  canTrim = false,
  renderPicker,
  onSubmit,
  children,
}) {
  const {
    field: {value: clips, onChange: setClips},
  } = useController({control: form.control, name: 'clips'});
  const {errors, isDirty, isSubmitting} = form.formState;
  const [step, setStep] = useState(clips.length > 0 ? 'order' : 'pick');
  const clipSheet = useSheet();

  const footer =
    step === 'pick' ? (
      <SelectionBar clips={clips} onContinue={() => setStep('order')} />
    ) : (
      <>
        <FieldError message={errors.clips?.message} />
        <SubmitButton
          control={form.control}
          label={submitLabel}
          onPress={createSubmitHandler(form, onSubmit)}
        />
      </>
    );
  return (
    <Screen
      header={<NavigationBar title={title} backIcon="close" />}
      footer={(step === 'pick' || clips.length > 0) && footer}>
      <SegmentedControl
        label="Step"
        options={[
          {value: 'pick', label: `1 · ${pickLabel}`},
          {value: 'order', label: `2 · ${orderLabel}`},
        ]}
        value={step}
        onChange={setStep}
        style={styles.steps}
      />
      {/* The picker stays mounted, which keeps its filters. */}
      <View style={step === 'pick' ? styles.picker : styles.hidden}>
        {renderPicker({
          selectedClips: clips,
          onToggle: toggledClips => setClips(toggleClips(clips, toggledClips)),
          onPreview: clip => clipSheet.openFor(clips.find(({id}) => id === clip.id) ?? clip),
        })}
      </View>
      {step === 'order' && (
        <ClipOrderList
          clips={clips}
          canTrim={canTrim}
          header={
            <>
              {/* A new key stops the preview when the sheet plays a clip over it. */}
              <SequencePreview key={clipSheet.props.isVisible} clips={clips} />
              {children}
            </>
          }
          onChange={setClips}
          onOpen={clipSheet.openFor}
          onPickClips={() => setStep('pick')}
        />
      )}
      {clipSheet.subject && (
        <ClipSheet
          {...clipSheet.props}
          clip={clipSheet.subject}
          canTrim={canTrim}
          submitLabel={hasClip(clips, clipSheet.subject) ? 'Done' : 'Add clip'}
          onSubmit={clip => setClips(upsertClip(clips, clip))}
        />
      )}
      <DiscardGuard isDirty={isDirty && !isSubmitting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: {marginHorizontal: spacing.gutter, marginBottom: spacing.sm},
  picker: {flex: 1},
  hidden: {display: 'none'},
});
