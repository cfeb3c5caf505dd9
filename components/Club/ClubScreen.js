import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {refetchActiveQueries} from '../../services/api/refetchActiveQueries';
import {useIsOnline} from '../../services/api/useIsOnline';
import {ClubFigures} from '../Analytics/ClubFigures';
import {ClubTeamTable} from '../Analytics/ClubTeamTable';
import {Card} from '../Common/Card';
import {NavigationBar} from '../Common/NavigationBar';
import {hasUsableData, QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {ScrollContent} from '../Common/ScrollContent';
import {Section} from '../Common/Section';
import {StateView} from '../Common/StateView';
import {useSheet} from '../Common/useSheet';
import {useOpenTeam} from '../Team/useOpenTeam';
import {AddTeamSheet} from './AddTeamSheet';
import {ClubHeader} from './ClubHeader';
import {StaffSection} from './StaffSection';
import {useClubWithTeams} from './useClubWithTeams';

export function ClubScreen({route}) {
  const {clubId} = route.params;
  const query = useClubWithTeams(clubId);
  const [selectedSeason, setSelectedSeason] = useState(null);
  // The last team of the selected season may have left the club.
  const season = query.data?.clubTeams.some(team => team.season === selectedSeason)
    ? selectedSeason
    : null;
  const header = hasUsableData(query) ? (
    <ClubHeader {...query.data} season={season} onChangeSeason={setSelectedSeason} />
  ) : (
    <NavigationBar title="Club" />
  );
  return (
    <Screen header={header}>
      <QueryView query={query} subject="This club">
        {({club, clubTeams}) => (
          <ScrollContent onRefresh={refetchActiveQueries}>
            {clubTeams.length > 0 && <ClubFigures clubId={clubId} season={season} />}
            <TeamsSection club={club} season={season} clubTeams={clubTeams} />
            <StaffSection club={club} clubTeams={clubTeams} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function TeamsSection({club, season, clubTeams}) {
  const openTeam = useOpenTeam();
  const isOnline = useIsOnline();
  const addSheet = useSheet();
  return (
    <Section
      title="Teams"
      actionLabel="Add team"
      isActionDisabled={!isOnline}
      onAction={addSheet.open}>
      {clubTeams.length > 0 ? (
        <ClubTeamTable clubId={club.id} season={season} onSelectTeam={openTeam} />
      ) : (
        <Card style={styles.emptyCard}>
          <StateView
            isCompact
            icon="account-group-outline"
            title="No teams yet"
            message="Add a team that you coach, or invite coaches to add theirs."
          />
        </Card>
      )}
      <AddTeamSheet {...addSheet.props} club={club} />
    </Section>
  );
}

const styles = StyleSheet.create({
  emptyCard: {padding: 0},
});
