import {useNavigation} from '@react-navigation/native';

import {ClubCards} from '../Club/ClubCards';
import {Button} from '../Common/Button';
import {CourtIllustration} from '../Common/CourtIllustration';
import {StateView} from '../Common/StateView';

export function NoTeamsState() {
  const navigation = useNavigation();
  return (
    <StateView
      illustration={<CourtIllustration variant="positions" />}
      title={'Create a team or\njoin with a code'}
      message="Coaches start a team. Players and families join with the 8-character code from their coach.">
      <Button
        label="Create a team"
        icon="plus"
        onPress={() => navigation.navigate('TeamSetup', {mode: 'create'})}
      />
      <Button
        label="Join with a code"
        icon="key-outline"
        variant="outline"
        onPress={() => navigation.navigate('TeamSetup', {mode: 'join'})}
      />
      <ClubCards />
    </StateView>
  );
}
