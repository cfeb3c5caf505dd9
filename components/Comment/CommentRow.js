import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {colors, radii, scaleSize, spacing} from '../../constants/theme';
import {formatCount} from '../Common/formatting';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Thumbnail} from '../Common/Thumbnail';
import {Touchable} from '../Common/Touchable';
import {PlayDisc} from '../Video/PlayDisc';
import {describeMoment} from './commentFormats';

/** A comment's moment and latest message. `isInMatch` names the moment instead of the opponent. */
export function CommentRow({comment, isInMatch = false}) {
  const navigation = useNavigation();
  const {id, clip, playerName, replies, isUnread} = comment;
  const {author, text} = replies.at(-1) ?? comment;
  const details = [
    isInMatch ? describeMoment(clip) : `vs ${clip.opponent}`,
    replies.length > 0 && formatCount(replies.length, 'reply', 'replies'),
  ];
  return (
    <Touchable onPress={() => navigation.navigate('Comment', {commentId: id})} style={styles.row}>
      <Thumbnail url={clip.thumbnailUrl} width={scaleSize(76)} style={styles.thumbnail}>
        <PlayDisc size={24} />
      </Thumbnail>
      <View style={styles.fill}>
        <View style={styles.header}>
          <Icon name={playerName ? 'lock' : 'account-group'} size={14} color={colors.accentText} />
          <Text variant="label" color={colors.accentText} numberOfLines={1} style={styles.fill}>
            For {playerName ?? 'the team'}
          </Text>
          {isUnread && (
            <Text variant="label" style={styles.badge}>
              New
            </Text>
          )}
        </View>
        <Text color={isUnread ? colors.textPrimary : colors.textSecondary} numberOfLines={2}>
          <Text variant="bodyStrong">{author.name}:</Text> {text}
        </Text>
        <Text variant="caption" color={colors.textMuted} numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md},
  thumbnail: {aspectRatio: 1},
  fill: {flex: 1},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: 2},
  badge: {
    paddingHorizontal: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.accentFill,
    overflow: 'hidden',
  },
});
