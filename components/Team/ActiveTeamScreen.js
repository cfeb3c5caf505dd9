import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useTeams} from '../../services/api/teams';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {Wordmark} from '../Common/Wordmark';
import {NoTeamsState} from './NoTeamsState';
import {TeamHeader} from './TeamHeader';
import {useActiveTeam} from './useActiveTeam';

/** The frame of Home and Team: the team header with its buttons, then `children(team)`. */
export function ActiveTeamScreen({leading, trailing, skeleton, children}) {
  const teamsQuery = useTeams();
  const team = useActiveTeam();
  const header = team ? (
    <TeamHeader team={team} teams={teamsQuery.data} leading={leading} trailing={trailing} />
  ) : (
    <View style={styles.wordmark}>
      <Wordmark />
    </View>
  );
  return (
    <Screen hasTabBar header={header}>
      <QueryView query={teamsQuery} subject="Your teams" skeleton={skeleton}>
        {() => (team ? children(team) : <NoTeamsState />)}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: {alignItems: 'center', padding: spacing.lg},
});
