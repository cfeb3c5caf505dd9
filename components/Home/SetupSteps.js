import {useNavigation} from '@react-navigation/native';

import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {ListCard} from '../Common/ListCard';
import {ListRow} from '../Common/ListRow';
import {Section} from '../Common/Section';

/** What the user can still do to set `team` up. Renders nothing once it has a roster and a match. */
export function SetupSteps({team, needsFirstMatch}) {
  const navigation = useNavigation();
  const needsRoster = team.playerCount === 0 && hasPermission(team, PERMISSIONS.editRoster);
  if (!needsRoster && !needsFirstMatch) {
    return null;
  }
  return (
    <Section title="Get started">
      <ListCard variant="feature">
        {needsRoster && (
          <ListRow
            icon="tshirt-crew-outline"
            title="Add your roster"
            subtitle="Jersey numbers put a name to every play"
            onPress={() => navigation.navigate('Team', {tab: 'roster'})}
          />
        )}
        {needsFirstMatch && (
          <ListRow
            icon="video-plus-outline"
            title="Add your first match"
            subtitle="Upload, record or stream it"
            onPress={() => navigation.navigate('NewMatch', {teamId: team.id})}
          />
        )}
      </ListCard>
    </Section>
  );
}
