import {useNavigation} from '@react-navigation/native';

import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {Button} from '../Common/Button';
import {PermissionGate} from '../Common/PermissionGate';
import {useReminder} from './useReminder';

/** A viewer's reminder and a coach's scheduling of an upcoming match. `stream` is its schedule, if any. */
export function StreamButtons({match, team, stream}) {
  const navigation = useNavigation();
  const reminder = useReminder(match.id);
  return (
    <>
      {stream && !hasPermission(team, PERMISSIONS.captureVideo) && (
        <Button
          label={reminder.isOn ? 'Turn off the reminder' : 'Remind me'}
          icon={reminder.isOn ? 'bell-off-outline' : 'bell-outline'}
          variant={reminder.isOn ? 'outline' : 'primary'}
          onPress={reminder.toggle}
        />
      )}
      <PermissionGate team={team} permission={PERMISSIONS.scheduleStreams}>
        <Button
          label={stream ? 'Move or cancel the stream' : 'Schedule a stream'}
          variant="text"
          onPress={() =>
            navigation.navigate('ScheduleStream', {teamId: match.teamId, matchId: match.id})
          }
        />
      </PermissionGate>
    </>
  );
}
