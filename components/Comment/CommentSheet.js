import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {actionStyles, spacing} from '../../constants/theme';
import {useCreateComment} from '../../services/api/comments';
import {ChipRow} from '../Common/ChipRow';
import {Field} from '../Common/Field';
import {FilterChip} from '../Common/FilterChip';
import {FormSheet} from '../Common/FormSheet';
import {FormTextField} from '../Common/FormTextField';
import {showToast} from '../Common/Toast';
import {formatSetAndScore} from '../Video/moments';
import {commentSchema} from './commentForm';
import {describeAudience} from './commentFormats';

/** Writes a comment on `rally`, or on one of its touches, to one of `addressees`. */
export function CommentSheet({commentId, matchId, rally, addressees, ...sheetProps}) {
  const creation = useCreateComment(matchId);
  const form = useForm({
    resolver: zodResolver(commentSchema),
    defaultValues: {text: '', actionId: null, playerId: addressees[0].playerId},
  });
  const [actionId, playerId] = useWatch({control: form.control, name: ['actionId', 'playerId']});
  const findAddressee = id => addressees.find(addressee => addressee.playerId === id);
  const actorId = rally.actions.find(action => action.id === actionId)?.playerId;
  // The player of the selected touch comes first, so that their chip is in view.
  const orderedAddressees = [...addressees].sort(
    (first, second) => (second.playerId === actorId) - (first.playerId === actorId),
  );

  /** Feedback on one touch is personal, so it goes to that player unless the writer changes it. */
  function selectAction(action) {
    form.setValue('actionId', action.id);
    if (action.playerId && findAddressee(action.playerId)) {
      form.setValue('playerId', action.playerId);
    }
  }

  async function postComment(values) {
    const {playerName} = await creation.mutateAsync({...values, id: commentId, rallyId: rally.id});
    showToast(`Sent to ${playerName ?? 'the team'}`);
  }

  return (
    <FormSheet
      {...sheetProps}
      title="New comment"
      form={form}
      submitLabel="Send comment"
      onSubmit={postComment}>
      {() => (
        <>
          <Field label={`${formatSetAndScore(rally)} · ${rally.title}`}>
            <ChipRow style={styles.chips}>
              <FilterChip
                label="Whole rally"
                isSelected={actionId === null}
                onPress={() => form.setValue('actionId', null)}
              />
              {rally.actions.map(action => (
                <FilterChip
                  key={action.id}
                  icon={actionStyles[action.type].icon}
                  label={`${actionStyles[action.type].label} · ${action.player.label}`}
                  isSelected={action.id === actionId}
                  onPress={() => selectAction(action)}
                />
              ))}
            </ChipRow>
          </Field>
          <Field label="To" hint={describeAudience(findAddressee(playerId)?.name)}>
            <ChipRow key={actorId} style={styles.chips}>
              {orderedAddressees.map(addressee => (
                <FilterChip
                  key={addressee.label}
                  label={addressee.label}
                  isSelected={addressee.playerId === playerId}
                  onPress={() => form.setValue('playerId', addressee.playerId)}
                />
              ))}
            </ChipRow>
          </Field>
          <FormTextField
            control={form.control}
            name="text"
            label="Comment"
            placeholder="What should they notice?"
            multiline
            textAlignVertical="top"
            inputStyle={styles.input}
          />
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  chips: {marginHorizontal: -spacing.gutter},
  input: {minHeight: 88, maxHeight: 160},
});
