import {useTeam} from '../../services/api/teams';
import {describeClips} from '../ClipEditor/clipFormats';
import {NavigationBar} from '../Common/NavigationBar';
import {hasUsableData, QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {MatchSkeleton} from '../Match/MatchSkeleton';
import {ExportClipsButton} from '../Reel/ExportClipsButton';
import {canBuildReel} from '../Reel/reelPermissions';
import {ClipList} from '../Video/ClipList';
import {useFullscreen} from '../Video/useFullscreen';

/**
 * A screen that plays the `clips` of `query` at once from the match's video. Whoever may build a
 * reel of `playerId`, or without one of the team, can export them. `menu` goes in the top bar.
 */
export function SequenceScreen({query, teamId, playerId, title, clips = [], emptyMessage, menu}) {
  const {data: team} = useTeam(teamId);
  const fullscreen = useFullscreen();
  const hasClips = hasUsableData(query) && clips.length > 0;
  const header = (
    <NavigationBar title={title} subtitle={hasClips && describeClips(clips)}>
      {menu}
    </NavigationBar>
  );
  const footer = hasClips && canBuildReel(team, playerId) && (
    <ExportClipsButton teamId={teamId} playerId={playerId} title={title} clips={clips} />
  );

  return (
    <Screen isFlat {...(!fullscreen.isFullscreen && {header, footer})}>
      <QueryView
        query={query}
        subject="These clips"
        skeleton={<MatchSkeleton />}
        isBannerCompact
        hasOfflineBanner={!fullscreen.isFullscreen}>
        {() =>
          hasClips ? (
            // An edited list starts again.
            <ClipList
              key={clips.map(clip => clip.id).join()}
              clips={clips}
              fullscreen={fullscreen}
            />
          ) : (
            <StateView icon="filmstrip-off" title="Nothing to play" message={emptyMessage} />
          )
        }
      </QueryView>
    </Screen>
  );
}
