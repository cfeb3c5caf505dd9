import {useNavigation} from '@react-navigation/native';

import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {Button} from '../Common/Button';
import {StateView} from '../Common/StateView';

export function NoMatchesState({team, isCompact}) {
  const navigation = useNavigation();
  const canCapture = hasPermission(team, PERMISSIONS.captureVideo);
  return (
    <StateView
      icon={canCapture ? 'video-plus-outline' : 'play-box-multiple-outline'}
      title="No matches yet"
      message={
        canCapture
          ? 'Upload, record or stream a match. Rallies, stats and highlights follow on their own.'
          : 'Matches appear here as soon as your team films one.'
      }
      isCompact={isCompact}>
      {canCapture && (
        <Button
          label="Add your first match"
          icon="plus"
          onPress={() => navigation.navigate('NewMatch', {teamId: team.id})}
        />
      )}
    </StateView>
  );
}
