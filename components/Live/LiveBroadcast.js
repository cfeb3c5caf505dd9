import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';

import {radii} from '../../constants/theme';
import {useScore} from '../../services/api/score';
import {useIsOnline} from '../../services/api/useIsOnline';
import {computeScoreboard} from '../../services/score/computeScoreboard';
import {setSpoilersHidden, useViewerStore} from '../../stores/viewer';
import {ListCard} from '../Common/ListCard';
import {ListRow} from '../Common/ListRow';
import {Notice} from '../Common/Notice';
import {ScrollContent} from '../Common/ScrollContent';
import {Section} from '../Common/Section';
import {Skeleton} from '../Common/Skeleton';
import {Switch} from '../Common/Switch';
import {ProvisionalStatsLink} from '../Provisional/ProvisionalStatsLink';
import {LivePlayer} from './LivePlayer';
import {LiveScoreboard} from './LiveScoreboard';
import {PointByPoint} from './PointByPoint';
import {RecentPoints} from './RecentPoints';
import {ScoreboardOverlay} from './ScoreboardOverlay';
import {StreamPoster} from './StreamPoster';

// HLS players refuse a live playlist of fewer than three 10-second segments.
const MIN_PLAYABLE_DURATION_MS = 25000;
// An ended stream whose position stands still for this long has played out.
const PLAYOUT_TIMEOUT_MS = 4000;

/** Returns the scoreboard after the events of `score` that precede `positionSec` in the video. */
function useScoreboardAt(score, positionSec) {
  const eventCount =
    1 + (score?.events.findLastIndex(({tsMs}) => tsMs <= 1000 * positionSec) ?? -1);
  return useMemo(
    () => score && computeScoreboard(score.format, score.events.slice(0, eventCount)),
    [score, eventCount],
  );
}

/** The video of `stream` over its scoreboard. `onEnd` follows its last frame. */
export function LiveBroadcast({match, stream, fullscreen, onEnd}) {
  const scoreQuery = useScore(match.id, {enabled: useIsFocused()});
  const score = scoreQuery.data;
  const areSpoilersHidden = useViewerStore(state => state.areSpoilersHidden);
  const [positionSec, setPositionSec] = useState(0);
  const [isRewound, setIsRewound] = useState(false);
  const videoScoreboard = useScoreboardAt(score, positionSec);
  const scoreboard = areSpoilersHidden || isRewound ? videoScoreboard : score?.scoreboard;
  const isDisconnected = !useIsOnline() || scoreQuery.isError;
  const hasEnded = match.status !== 'live';

  const reportEnd = useEffectEvent(onEnd);
  useEffect(() => {
    const timeout = hasEnded ? setTimeout(() => reportEnd(), PLAYOUT_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timeout);
  }, [hasEnded, positionSec]);

  return (
    <>
      {stream.url && stream.durationMs >= MIN_PLAYABLE_DURATION_MS ? (
        <LivePlayer
          stream={stream}
          fullscreen={fullscreen}
          isRewound={isRewound}
          onRewoundChange={setIsRewound}
          onPositionChange={setPositionSec}>
          {score?.events.length > 0 && (
            <ScoreboardOverlay
              match={match}
              scoreboard={videoScoreboard}
              isCompact={!fullscreen.isFullscreen}
            />
          )}
        </LivePlayer>
      ) : (
        <StreamPoster status="live" message="Video starts in about 30 seconds" />
      )}
      {!fullscreen.isFullscreen && (
        <ScrollContent>
          {isDisconnected && (
            <Notice
              icon="wifi-off"
              title="Reconnecting"
              message="Showing the last score we have."
            />
          )}
          {!isDisconnected && stream.isInterrupted && (
            <Notice
              icon="video-off-outline"
              title="The camera is reconnecting"
              message="The video continues as soon as it is back."
            />
          )}
          {scoreboard ? (
            <>
              <LiveScoreboard match={match} scoreboard={scoreboard} />
              <ProvisionalStatsLink match={match} />
              <Section title="Last 5 points">
                <RecentPoints match={match} scoreboard={scoreboard} />
              </Section>
              <Section title={`Set ${scoreboard.setNo}, point by point`}>
                <PointByPoint match={match} scoreboard={scoreboard} />
              </Section>
            </>
          ) : (
            <Skeleton height={184} radius={radii.card} />
          )}
          <ListCard>
            <ListRow
              icon="eye-off-outline"
              title="Hide spoilers"
              subtitle="The score waits for the video"
              trailing={
                <Switch
                  label="Hide spoilers"
                  value={areSpoilersHidden}
                  onChange={setSpoilersHidden}
                />
              }
            />
          </ListCard>
        </ScrollContent>
      )}
    </>
  );
}
