import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {colors} from '../../constants/theme';
import {useClubs} from '../../services/api/clubs';
import {useTeams} from '../../services/api/teams';
import {formatCount} from '../Common/formatting';
import {Icon} from '../Common/Icon';
import {ListCard} from '../Common/ListCard';
import {ListRow} from '../Common/ListRow';

/** A card that opens the dashboard of each club whose staff the user is on. */
export function ClubCards() {
  const navigation = useNavigation();
  const {data: teams = []} = useTeams();
  const {data: clubs = []} = useClubs();
  return clubs.map(club => {
    const teamCount = teams.filter(team => team.clubId === club.id).length;
    return (
      <ListCard key={club.id} variant="feature">
        <ListRow
          leading={
            <Icon
              name="shield-star-outline"
              size={32}
              color={colors.accentText}
              style={styles.icon}
            />
          }
          title={club.name}
          subtitle={`Club dashboard · ${formatCount(teamCount, 'team')}`}
          onPress={() => navigation.navigate('Club', {clubId: club.id})}
        />
      </ListCard>
    );
  });
}

const styles = StyleSheet.create({
  icon: {width: 40, textAlign: 'center'},
});
