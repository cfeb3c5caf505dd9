import {useMatch} from '../../services/api/matches';
import {Thumbnail} from '../Common/Thumbnail';
import {useClipCue} from './useClipSequence';
import {usePlayback} from './usePlayback';
import {VideoError} from './VideoError';
import {VideoPlayer} from './VideoPlayer';

const SQUARE_CORNERS = {borderRadius: 0};

/**
 * Plays `cue.clip` (`{matchId, startMs, endMs}`) from its match's video, for clips that span
 * matches. At the end it calls `moment.onNext`, or pauses without one.
 */
export function ClipPlayer({cue, moment, fullscreen}) {
  const {data: match, isLoading, refetch} = useMatch(cue.clip.matchId);
  if (!match?.videoUrl) {
    return (
      <Thumbnail width="100%" style={SQUARE_CORNERS}>
        {!isLoading && <VideoError onRetry={() => refetch()} />}
      </Thumbnail>
    );
  }
  return (
    <MatchClipPlayer
      key={match.videoAssetId}
      match={match}
      cue={cue}
      moment={moment}
      fullscreen={fullscreen}
    />
  );
}

function MatchClipPlayer({match, cue, moment, fullscreen}) {
  const playback = usePlayback(match.videoUrl);
  useClipCue(playback, cue, moment.onNext ?? (() => playback.pause()));
  return <VideoPlayer playback={playback} video={match} moment={moment} fullscreen={fullscreen} />;
}
