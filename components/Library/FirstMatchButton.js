import {useNavigation} from '@react-navigation/native';

import {Button} from '../Common/Button';

export function FirstMatchButton({team}) {
  const navigation = useNavigation();
  return (
    <Button
      label="Add your first match"
      icon="plus"
      onPress={() => navigation.navigate('NewMatch', {teamId: team.id})}
    />
  );
}
