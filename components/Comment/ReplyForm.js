import {zodResolver} from '@hookform/resolvers/zod';
import {randomUUID} from 'expo-crypto';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useCreateReply} from '../../services/api/comments';
import {useIsOnline} from '../../services/api/useIsOnline';
import {Button} from '../Common/Button';
import {createSubmitHandler} from '../Common/createSubmitHandler';
import {DiscardGuard} from '../Common/DiscardGuard';
import {FormError} from '../Common/FormError';
import {FormTextField} from '../Common/FormTextField';
import {replySchema} from './commentForm';

/** The bar under a conversation. `onSent` runs once the new reply is on screen. */
export function ReplyForm({commentId, onSent}) {
  const creation = useCreateReply(commentId);
  const isOnline = useIsOnline();
  const [replyId, setReplyId] = useState(randomUUID);
  const form = useForm({resolver: zodResolver(replySchema), defaultValues: {text: ''}});
  const {isDirty, isSubmitting} = form.formState;
  const submitForm = createSubmitHandler(form, async ({text}) => {
    await creation.mutateAsync({id: replyId, text});
    setReplyId(randomUUID());
    form.reset();
    requestAnimationFrame(onSent);
  });

  return (
    <View style={styles.bar}>
      <FormError control={form.control} />
      <View style={styles.row}>
        <FormTextField
          control={form.control}
          name="text"
          label="Reply"
          multiline
          style={styles.field}
          inputStyle={styles.input}
        />
        <Button
          label="Send"
          isLoading={isSubmitting}
          disabled={!isOnline || !isDirty}
          onPress={submitForm}
        />
      </View>
      <DiscardGuard isDirty={isDirty} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  field: {flex: 1},
  input: {maxHeight: 110},
});
