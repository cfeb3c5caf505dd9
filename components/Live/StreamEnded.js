import {useNavigation} from '@react-navigation/native';

import {Button} from '../Common/Button';
import {StateView} from '../Common/StateView';

export function StreamEnded({match}) {
  const navigation = useNavigation();
  return (
    <StateView
      icon="flag-checkered"
      title="The stream has ended"
      message={
        match.status === 'ready'
          ? 'The full video, rallies and stats are in the Library.'
          : 'The full video, rallies and stats are on their way to the Library.'
      }>
      <Button
        label="Open the match"
        icon="play"
        onPress={() => navigation.replace('Match', {matchId: match.id})}
      />
    </StateView>
  );
}
