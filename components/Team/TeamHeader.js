import {useNavigation} from '@react-navigation/native';

import {ROLE_LABELS} from '../../constants/roles';
import {setActiveTeamId} from '../../stores/activeTeam';
import {Button} from '../Common/Button';
import {CrestHeader} from '../Common/CrestHeader';
import {OptionSheet} from '../Common/OptionSheet';
import {TeamCrest} from '../Common/TeamCrest';
import {useSheet} from '../Common/useSheet';
import {describeTeam} from './describeTeam';

/** Names the active `team` and opens the switcher over `teams`. */
export function TeamHeader({team, teams, leading, trailing}) {
  const navigation = useNavigation();
  const switcher = useSheet();
  const options = teams.map(option => ({
    value: option.id,
    label: option.name,
    description: `${describeTeam(option)} · ${ROLE_LABELS[option.role]}`,
    leading: (
      <TeamCrest name={option.name} side={option.id === team.id ? 'home' : 'neutral'} size={40} />
    ),
  }));

  function openTeamSetup() {
    switcher.close();
    navigation.navigate('TeamSetup');
  }

  return (
    <>
      <CrestHeader
        name={team.name}
        subtitle={describeTeam(team)}
        switchLabel="Switch team"
        onPress={switcher.open}
        leading={leading}
        trailing={trailing}
      />
      <OptionSheet
        {...switcher.props}
        title="Switch team"
        options={options}
        value={team.id}
        onSelect={setActiveTeamId}>
        <Button
          label="Create or join a team"
          icon="plus"
          variant="outline"
          onPress={openTeamSetup}
        />
      </OptionSheet>
    </>
  );
}
