import {useMatch} from '../../services/api/matches';
import {useTeam} from '../../services/api/teams';
import {NavigationBar} from '../Common/NavigationBar';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {ExistingMatchForm} from './ExistingMatchForm';
import {NewMatchForm} from './NewMatchForm';

/** Creates a match of the team `teamId`, or adds video to the match `matchId`. */
export function NewMatchScreen({route}) {
  const {teamId, matchId} = route.params;
  const matchQuery = useMatch(matchId);
  const teamQuery = useTeam(teamId ?? matchQuery.data?.teamId);
  return (
    <Screen
      header={
        <NavigationBar
          title={matchId ? 'Add video' : 'New match'}
          subtitle={teamQuery.data?.name}
          backIcon="close"
        />
      }>
      {matchId ? (
        <QueryView query={matchQuery} subject="This match" hasOfflineBanner={false}>
          {match => <ExistingMatchForm match={match} />}
        </QueryView>
      ) : (
        <QueryView query={teamQuery} subject="This team" hasOfflineBanner={false}>
          {team => <NewMatchForm team={team} />}
        </QueryView>
      )}
    </Screen>
  );
}
