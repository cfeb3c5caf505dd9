import {useSeasonClips} from '../../services/api/stats';
import {formatCount} from '../Common/formatting';
import {NavigationBar} from '../Common/NavigationBar';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {MatchSkeleton} from '../Match/MatchSkeleton';
import {ClipList} from './ClipList';
import {useFullscreen} from './useFullscreen';

/** The touches behind one of a team's season figures. */
export function ClipsScreen({route}) {
  const {title, teamId, filter} = route.params;
  const query = useSeasonClips(teamId, filter);
  const fullscreen = useFullscreen();
  const header = (
    <NavigationBar title={title} subtitle={query.data && formatCount(query.data.total, 'clip')} />
  );

  function fetchMoreClips() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <Screen isFlat header={!fullscreen.isFullscreen && header}>
      <QueryView
        query={query}
        subject="These clips"
        skeleton={<MatchSkeleton />}
        isBannerCompact
        hasOfflineBanner={!fullscreen.isFullscreen}>
        {({clips}) =>
          clips.length === 0 ? (
            <StateView
              icon="filmstrip-off"
              title="No clips"
              message="No analyzed match has a play like this yet."
            />
          ) : (
            <ClipList clips={clips} fullscreen={fullscreen} onEndReached={fetchMoreClips} />
          )
        }
      </QueryView>
    </Screen>
  );
}
