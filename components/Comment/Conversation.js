import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useDeleteComment, useDeleteReply} from '../../services/api/comments';
import {ConfirmRequestSheet} from '../Common/ConfirmRequestSheet';
import {OfflineBanner} from '../Common/OfflineBanner';
import {Text} from '../Common/Text';
import {useSheet} from '../Common/useSheet';
import {describeAudience} from './commentFormats';
import {Message} from './Message';

/** A comment, its replies, and who can read them. */
export function Conversation({comment}) {
  const navigation = useNavigation();
  const commentSheet = useSheet();
  const replySheet = useSheet();
  const commentDeletion = useDeleteComment(comment.id);
  const replyDeletion = useDeleteReply();
  return (
    <View style={styles.conversation}>
      <OfflineBanner message="The video and replies return when you reconnect." />
      <Message message={comment} deleteLabel="Delete comment" onDelete={commentSheet.open} />
      {comment.replies.map(reply => (
        <Message
          key={reply.id}
          message={reply}
          deleteLabel={`Delete reply by ${reply.author.name}`}
          onDelete={() => replySheet.openFor(reply)}
        />
      ))}
      <Text variant="caption" color={colors.textMuted} align="center">
        {describeAudience(comment.playerName)}
        {!comment.canReply && ' Coaches and confirmed players can reply.'}
      </Text>
      <ConfirmRequestSheet
        {...commentSheet.props}
        title="Delete this comment?"
        message="It disappears for everyone, along with any replies."
        confirmLabel="Delete"
        isDestructive
        onConfirm={commentDeletion.mutateAsync}
        onDone={navigation.goBack}
      />
      <ConfirmRequestSheet
        {...replySheet.props}
        title="Delete this reply?"
        message="It disappears for everyone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => replyDeletion.mutateAsync(replySheet.subject.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  conversation: {gap: spacing.lg, padding: spacing.gutter},
});
