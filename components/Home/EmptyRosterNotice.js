import {useNavigation} from '@react-navigation/native';

import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {colors} from '../../constants/theme';
import {Notice} from '../Common/Notice';

export function EmptyRosterNotice({team}) {
  const navigation = useNavigation();
  if (team.playerCount > 0 || !hasPermission(team, PERMISSIONS.editRoster)) {
    return null;
  }
  return (
    <Notice
      icon="tshirt-crew-outline"
      color={colors.accentText}
      title="Add your roster"
      message="Jersey numbers put a name to every serve, kill and dig."
      actionLabel="Go to the roster"
      onAction={() => navigation.navigate('Team', {tab: 'roster'})}
    />
  );
}
