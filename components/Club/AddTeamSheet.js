import {useNavigation} from '@react-navigation/native';

import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {colors} from '../../constants/theme';
import {useAddClubTeam} from '../../services/api/clubs';
import {useTeams} from '../../services/api/teams';
import {Button} from '../Common/Button';
import {ConfirmRequestSheet} from '../Common/ConfirmRequestSheet';
import {OptionSheet} from '../Common/OptionSheet';
import {TeamCrest} from '../Common/TeamCrest';
import {Text} from '../Common/Text';
import {useSheet} from '../Common/useSheet';
import {describeTeam} from '../Team/describeTeam';

/** Offers a new team, or one that the user coaches: a team joins a club only through its own staff. */
export function AddTeamSheet({club, isVisible, onClose}) {
  const navigation = useNavigation();
  const {data: teams = []} = useTeams();
  const addition = useAddClubTeam(club.id);
  const confirmSheet = useSheet();
  const ownTeams = teams.filter(team => !team.clubId && hasPermission(team, PERMISSIONS.editTeam));
  const options = ownTeams.map(team => ({
    value: team.id,
    label: team.name,
    description: describeTeam(team),
    leading: <TeamCrest name={team.name} side="neutral" size={40} />,
  }));

  function openTeamSetup() {
    onClose();
    navigation.navigate('TeamSetup', {clubId: club.id});
  }

  return (
    <>
      <OptionSheet
        isVisible={isVisible}
        title="Add a team"
        options={options}
        onSelect={teamId => confirmSheet.openFor(ownTeams.find(team => team.id === teamId))}
        onClose={onClose}>
        <Button label="Create a new team" icon="plus" variant="outline" onPress={openTeamSetup} />
        <Text variant="caption" color={colors.textMuted}>
          Another coach’s team is added by that coach, once they are on the club’s staff.
        </Text>
      </OptionSheet>
      <ConfirmRequestSheet
        {...confirmSheet.props}
        title={`Add ${confirmSheet.subject?.name} to ${club.name}?`}
        message="All club staff will see its roster, videos and stats. Club admins will manage it, and only they can take it out again."
        confirmLabel="Add to club"
        onConfirm={() => addition.mutateAsync(confirmSheet.subject.id)}
      />
    </>
  );
}
