import {useNavigation} from '@react-navigation/native';

import {hasPermission, PERMISSIONS} from '../../../constants/permissions';
import {ROLES} from '../../../constants/roles';
import {colors} from '../../../constants/theme';
import {formatCount} from '../../Common/formatting';
import {Notice} from '../../Common/Notice';
import {needsAthleteLink} from './athleteLinks';

/** Prompts staff to confirm new members, and a new member to pick their roster entry. */
export function MembershipNotice({team}) {
  const navigation = useNavigation();
  if (hasPermission(team, PERMISSIONS.manageMembers) && team.unconfirmedLinkCount > 0) {
    return (
      <Notice
        icon="account-clock-outline"
        title={`${formatCount(team.unconfirmedLinkCount, 'roster link')} to confirm`}
        message="New members picked who they are or follow. Check that each is right."
        actionLabel="Review members"
        onAction={() => navigation.navigate('Members', {teamId: team.id})}
      />
    );
  }
  if (needsAthleteLink(team)) {
    return (
      <Notice
        icon="tshirt-crew-outline"
        color={colors.accentText}
        title={team.role === ROLES.player ? 'Which player are you?' : 'Who do you follow?'}
        message="Pick from the roster, and the coach will confirm it."
        actionLabel="Pick from the roster"
        onAction={() => navigation.navigate('AthleteLinks', {teamId: team.id})}
      />
    );
  }
  return null;
}
