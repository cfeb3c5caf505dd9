import {useNavigation} from '@react-navigation/native';

import {PERMISSIONS} from '../../constants/permissions';
import {useTeam} from '../../services/api/teams';
import {Button} from '../Common/Button';
import {PermissionGate} from '../Common/PermissionGate';

export function AddVideoButton({match, label}) {
  const navigation = useNavigation();
  const {data: team} = useTeam(match.teamId);
  return (
    <PermissionGate team={team} permission={PERMISSIONS.captureVideo}>
      <Button
        label={label}
        icon="video-plus"
        onPress={() => navigation.navigate('NewMatch', {matchId: match.id})}
      />
    </PermissionGate>
  );
}
