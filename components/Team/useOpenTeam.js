import {useNavigation} from '@react-navigation/native';

import {setActiveTeamId} from '../../stores/activeTeam';

/** Returns a function that makes `teamId` the active team and returns to the Team tab. */
export function useOpenTeam() {
  const navigation = useNavigation();
  return teamId => {
    setActiveTeamId(teamId);
    navigation.navigate('Tabs', {screen: 'Team'}, {pop: true});
  };
}
