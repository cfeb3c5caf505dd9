import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {useMatch} from '../../services/api/matches';
import {useTeam} from '../../services/api/teams';
import {useServices} from '../../services/ServicesContext';
import {IconButton} from '../Common/IconButton';
import {NavigationBar} from '../Common/NavigationBar';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {ShareButton} from '../Share/ShareButton';
import {useFullscreen} from '../Video/useFullscreen';
import {LiveBroadcast} from './LiveBroadcast';
import {LiveViewerSkeleton} from './LiveViewerSkeleton';
import {StreamEnded} from './StreamEnded';
import {StreamNotStarted} from './StreamNotStarted';

const STATUS_POLL_INTERVAL_MS = 5000;

export function LiveViewerScreen({route}) {
  const {linkSharing} = useServices();
  const matchQuery = useMatch(route.params.matchId, {
    refetchInterval: STATUS_POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
  const {data: team} = useTeam(matchQuery.data?.teamId);
  const fullscreen = useFullscreen();
  const {teamName, opponent, location} = matchQuery.data ?? {};
  const title = opponent ? `${teamName} vs ${opponent}` : 'Live';

  const header = (
    <NavigationBar title={title} subtitle={location} backIcon="chevron-down">
      {matchQuery.data && <ShareButton target={{type: 'match', match: matchQuery.data}} />}
      {team && !hasPermission(team, PERMISSIONS.shareMatches) && (
        <IconButton
          icon="export-variant"
          label="Share the team link"
          onPress={() => linkSharing.shareText(`Watch ${title} in Rallyline: ${team.url}`)}
        />
      )}
    </NavigationBar>
  );
  return (
    <Screen isFlat header={!fullscreen.isFullscreen && header}>
      <QueryView
        query={matchQuery}
        subject="This stream"
        skeleton={<LiveViewerSkeleton />}
        hasOfflineBanner={false}>
        {match => <Stream key={match.id} match={match} team={team} fullscreen={fullscreen} />}
      </QueryView>
    </Screen>
  );
}

function Stream({match, team, fullscreen}) {
  // Video runs behind the camera, so a viewer keeps the last stream until it has played out.
  const [lastStream, setLastStream] = useState(null);
  if (match.live?.url && match.live !== lastStream) {
    setLastStream(match.live);
  }

  function closeStream() {
    setLastStream(null);
    if (fullscreen.isFullscreen) {
      fullscreen.toggleFullscreen();
    }
  }

  const stream = match.live ?? lastStream;
  if (stream) {
    return (
      <LiveBroadcast match={match} stream={stream} fullscreen={fullscreen} onEnd={closeStream} />
    );
  }
  return match.status === 'scheduled' ? (
    <StreamNotStarted match={match} team={team} />
  ) : (
    <StreamEnded match={match} />
  );
}
