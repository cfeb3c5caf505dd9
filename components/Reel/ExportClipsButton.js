import {useNavigation} from '@react-navigation/native';

import {Button} from '../Common/Button';
import {MAX_NAME_LENGTH} from '../Common/schemas';

/** Opens the reel builder's last step with `clips`, from where one tap renders them to a file. */
export function ExportClipsButton({teamId, playerId, title, clips}) {
  const navigation = useNavigation();
  const initialValues = {title: title.slice(0, MAX_NAME_LENGTH), clips};
  return (
    <Button
      label="Make a video to share"
      icon="movie-open-plus-outline"
      onPress={() => navigation.navigate('ReelBuilder', {teamId, playerId, initialValues})}
    />
  );
}
