import {FlatList, StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {spacing} from '../../constants/theme';
import {useMatchComments} from '../../services/api/comments';
import {Divider} from '../Common/Divider';
import {QueryView} from '../Common/QueryView';
import {StateView} from '../Common/StateView';
import {useRefreshControl} from '../Common/useRefreshControl';
import {formatSetAndScore} from '../Video/moments';
import {findCurrentRallyIndex} from '../Video/rallyPosition';
import {CommentButton} from './CommentButton';
import {CommentRow} from './CommentRow';

/** A match's comments in the order of the video, and the way to comment on the playing rally. */
export function CommentsTab({match, rallies, playback}) {
  const query = useMatchComments(match.id);
  const refreshControl = useRefreshControl(query.refetch);
  const currentRally = useStore(
    playback.store,
    ({positionMs}) => rallies[findCurrentRallyIndex(rallies, positionMs)] ?? rallies[0],
  );
  return (
    <>
      <QueryView query={query} subject="The comments" hasOfflineBanner={false}>
        {comments => (
          <FlatList
            data={comments}
            renderItem={({item}) => <CommentRow comment={item} isInMatch />}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <StateView
                isNested
                icon="comment-text-outline"
                title="No comments yet"
                message="A comment points the team, or one player, to a moment worth a second look."
              />
            }
            refreshControl={refreshControl}
            indicatorStyle="white"
            contentContainerStyle={styles.content}
          />
        )}
      </QueryView>
      <CommentButton
        match={match}
        rally={currentRally}
        playback={playback}
        label={`Comment on ${formatSetAndScore(currentRally)}`}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs},
  button: {marginHorizontal: spacing.gutter, marginVertical: spacing.md},
});
