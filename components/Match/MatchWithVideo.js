import {StyleSheet, View} from 'react-native';

import {useAnalysisRefresh, useRallies} from '../../services/api/rallies';
import {QueryView} from '../Common/QueryView';
import {ScrollContent} from '../Common/ScrollContent';
import {ChangeBar} from '../Review/ChangeBar';
import {VideoPlayer} from '../Video/VideoPlayer';
import {MatchAnalysis} from './MatchAnalysis';
import {RalliesSkeleton} from './MatchSkeleton';
import {MatchStatusPanel} from './MatchStatusPanel';
import {useMatchViewer} from './useMatchViewer';

const NO_RALLIES = [];

/** The player, which keeps playing while the match's status below it becomes its analysis. */
export function MatchWithVideo({match, fullscreen}) {
  const isReady = match.status === 'ready';
  const ralliesQuery = useRallies(match.id, {enabled: isReady});
  const viewer = useMatchViewer(match.videoUrl, (isReady && ralliesQuery.data) || NO_RALLIES);
  useAnalysisRefresh(match);

  return (
    <>
      <VideoPlayer
        playback={viewer.playback}
        video={match}
        moment={viewer.moment}
        fullscreen={fullscreen}
        isDocked={viewer.isDocked}
        onExpand={() => viewer.setIsDocked(false)}
      />
      <View style={[styles.content, fullscreen.isFullscreen && styles.hidden]}>
        {isReady ? (
          <QueryView
            query={ralliesQuery}
            subject="The rallies"
            skeleton={<RalliesSkeleton />}
            hasOfflineBanner={false}>
            {rallies => <MatchAnalysis match={match} rallies={rallies} viewer={viewer} />}
          </QueryView>
        ) : (
          <ScrollContent>
            <MatchStatusPanel match={match} />
          </ScrollContent>
        )}
        <ChangeBar matchId={match.id} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  hidden: {display: 'none'},
});
