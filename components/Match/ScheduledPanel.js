import {useNavigation} from '@react-navigation/native';

import {PERMISSIONS} from '../../constants/permissions';
import {useTeam} from '../../services/api/teams';
import {Button} from '../Common/Button';
import {formatDateTime} from '../Common/formatting';
import {PermissionGate} from '../Common/PermissionGate';
import {AddVideoButton} from './AddVideoButton';
import {StatusHeading} from './StatusHeading';

export function ScheduledPanel({match}) {
  const navigation = useNavigation();
  const {data: team} = useTeam(match.teamId);
  const venue = match.location ? `At ${match.location}. ` : '';
  return (
    <>
      <StatusHeading
        status="scheduled"
        title={formatDateTime(match.date)}
        message={`${venue}Rallies and stats appear here once this match has video.`}
      />
      <AddVideoButton match={match} label="Add the video" />
      <PermissionGate team={team} permission={PERMISSIONS.scheduleStreams}>
        <Button
          label="Schedule a stream"
          icon="calendar-clock"
          variant="outline"
          onPress={() =>
            navigation.navigate('ScheduleStream', {teamId: match.teamId, matchId: match.id})
          }
        />
      </PermissionGate>
    </>
  );
}
