import {useNavigation} from '@react-navigation/native';

import {Button} from '../Common/Button';
import {StatusHeading} from './StatusHeading';

export function LivePanel({match}) {
  const navigation = useNavigation();
  return (
    <>
      <StatusHeading
        status="live"
        title="This match is on air"
        message="Stats build up as it is played. Replays appear here after the stream ends."
      />
      <Button
        label="Watch live"
        icon="play"
        onPress={() => navigation.navigate('LiveViewer', {matchId: match.id})}
      />
    </>
  );
}
