import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useComment, useMarkCommentViewed} from '../../services/api/comments';
import {NavigationBar} from '../Common/NavigationBar';
import {QueryScreen} from '../Common/QueryScreen';
import {Screen} from '../Common/Screen';
import {MatchSkeleton} from '../Match/MatchSkeleton';
import {ClipPlayer} from '../Video/ClipPlayer';
import {useFullscreen} from '../Video/useFullscreen';
import {describeMoment} from './commentFormats';
import {Conversation} from './Conversation';
import {MomentToolbar} from './MomentToolbar';
import {ReplyForm} from './ReplyForm';

/** A comment's moment, which plays at once, above its replies. */
export function CommentScreen({route}) {
  const query = useComment(route.params.commentId, {subscribed: useIsFocused()});
  return (
    <QueryScreen query={query} title="Comment" subject="This comment" skeleton={<MatchSkeleton />}>
      {comment => <CommentThread comment={comment} />}
    </QueryScreen>
  );
}

function CommentThread({comment}) {
  const {id, clip, isUnread, activeAt, canReply} = comment;
  const navigation = useNavigation();
  const scrollView = useRef(null);
  const [cue, setCue] = useState({clip});
  const fullscreen = useFullscreen();
  const {isFullscreen} = fullscreen;
  const moment = {title: `vs ${clip.opponent}`, subtitle: describeMoment(clip)};

  const {mutate: markViewed} = useMarkCommentViewed(id);
  useEffect(() => {
    if (isUnread) {
      markViewed();
    }
  }, [isUnread, activeAt, markViewed]);

  return (
    <Screen isFlat header={!isFullscreen && <NavigationBar {...moment} />}>
      {/* The video scrolls with the messages, which leaves them room above the keyboard. */}
      <ScrollView
        ref={scrollView}
        scrollEnabled={!isFullscreen}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white">
        <ClipPlayer cue={cue} moment={moment} fullscreen={fullscreen} />
        {!isFullscreen && (
          <>
            <MomentToolbar
              onReplay={() => setCue({clip})}
              onOpenMatch={() => navigation.navigate('Match', {matchId: clip.matchId})}
            />
            <Conversation comment={comment} />
          </>
        )}
      </ScrollView>
      {canReply && (
        <View style={isFullscreen && styles.hidden}>
          <ReplyForm commentId={id} onSent={() => scrollView.current?.scrollToEnd()} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: {display: 'none'},
});
