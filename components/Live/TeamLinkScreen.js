import {useEffect} from 'react';

import {useMatches} from '../../services/api/matches';
import {useTeam} from '../../services/api/teams';
import {setActiveTeamId} from '../../stores/activeTeam';
import {ErrorState} from '../Common/ErrorState';
import {NavigationBar} from '../Common/NavigationBar';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {showToast} from '../Common/Toast';
import {LiveViewerSkeleton} from './LiveViewerSkeleton';

/** The target of a team link. It forwards to the team's live stream, or to the team when off air. */
export function TeamLinkScreen({navigation, route}) {
  const {teamId} = route.params;
  const teamQuery = useTeam(teamId);
  const liveQuery = useMatches({teamId, status: 'live'}, {refetchOnMount: 'always'});
  const isCurrent = liveQuery.isFetchedAfterMount && !liveQuery.isFetching;
  const isResolved = teamQuery.isSuccess && (isCurrent || liveQuery.isPaused);
  const matchId = isCurrent && liveQuery.isSuccess ? liveQuery.data[0]?.id : undefined;

  useEffect(() => {
    if (!isResolved) {
      return;
    }
    setActiveTeamId(teamId);
    if (matchId) {
      navigation.replace('LiveViewer', {matchId});
    } else if (navigation.getState().index === 1) {
      navigation.popTo('Tabs', {screen: 'Team'});
    } else {
      // The screens above the tabs may hold a recording or an unsaved form.
      navigation.goBack();
      showToast('This team isn’t streaming right now.');
    }
  }, [navigation, isResolved, teamId, matchId]);

  return (
    <Screen isFlat header={<NavigationBar title={teamQuery.data?.name} />}>
      {/* The server answers 404 for a team that the user has not joined. */}
      {teamQuery.error?.status === 404 ? (
        <ErrorState error={{status: 403}} />
      ) : (
        <QueryView query={teamQuery} subject="This team" skeleton={<LiveViewerSkeleton />}>
          {() => <LiveViewerSkeleton />}
        </QueryView>
      )}
    </Screen>
  );
}
