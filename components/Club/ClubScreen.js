import {StyleSheet} from 'react-native';

import {refetchActiveQueries} from '../../services/api/refetchActiveQueries';
import {useIsOnline} from '../../services/api/useIsOnline';
import {ClubFigures} from '../Analytics/ClubFigures';
import {ClubTeamTable} from '../Analytics/ClubTeamTable';
import {BackButton} from '../Common/BackButton';
import {Card} from '../Common/Card';
import {CrestHeader} from '../Common/CrestHeader';
import {formatCount} from '../Common/formatting';
import {IconButton} from '../Common/IconButton';
import {NavigationBar} from '../Common/NavigationBar';
import {hasUsableData, QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {ScrollContent} from '../Common/ScrollContent';
import {Section} from '../Common/Section';
import {StateView} from '../Common/StateView';
import {useSheet} from '../Common/useSheet';
import {useOpenTeam} from '../Team/useOpenTeam';
import {AddTeamSheet} from './AddTeamSheet';
import {StaffSection} from './StaffSection';
import {useClubWithTeams} from './useClubWithTeams';

export function ClubScreen({navigation, route}) {
  const {clubId} = route.params;
  const query = useClubWithTeams(clubId);
  const header = hasUsableData(query) ? (
    <CrestHeader
      name={query.data.club.name}
      subtitle={`Club · ${formatCount(query.data.clubTeams.length, 'team')}`}
      leading={<BackButton />}
      trailing={
        <IconButton
          icon="cog-outline"
          label="Club settings"
          onPress={() => navigation.navigate('ClubSettings', {clubId})}
        />
      }
    />
  ) : (
    <NavigationBar title="Club" />
  );
  return (
    <Screen header={header}>
      <QueryView query={query} subject="This club">
        {({club, clubTeams}) => (
          <ScrollContent onRefresh={refetchActiveQueries}>
            {clubTeams.length > 0 && <ClubFigures clubId={clubId} />}
            <TeamsSection club={club} clubTeams={clubTeams} />
            <StaffSection club={club} clubTeams={clubTeams} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function TeamsSection({club, clubTeams}) {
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
        <ClubTeamTable clubId={club.id} onSelectTeam={openTeam} />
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
