import {PERMISSIONS} from '../../constants/permissions';
import {useRetryAnalysis} from '../../services/api/matches';
import {useTeam} from '../../services/api/teams';
import {Button} from '../Common/Button';
import {FieldError} from '../Common/FieldError';
import {PermissionGate} from '../Common/PermissionGate';
import {ProgressSteps} from '../Common/ProgressSteps';
import {AddVideoButton} from './AddVideoButton';
import {getProcessingSteps} from './getProcessingSteps';
import {StatusHeading} from './StatusHeading';

export function FailedPanel({match}) {
  const {data: team} = useTeam(match.teamId);
  const analysis = useRetryAnalysis();
  return (
    <>
      <StatusHeading
        status="failed"
        title={match.isRetryable ? 'We couldn’t finish the analysis' : 'We can’t use this file'}
        message={match.failureReason}
      />
      {match.isRetryable ? (
        <PermissionGate team={team} permission={PERMISSIONS.editMatches}>
          <FieldError message={analysis.error?.message} />
          <Button
            label="Retry analysis"
            icon="refresh"
            isLoading={analysis.isPending}
            onPress={() => analysis.mutate(match.id)}
          />
        </PermissionGate>
      ) : (
        <AddVideoButton match={match} label="Choose another video" />
      )}
      <ProgressSteps steps={getProcessingSteps(match)} />
    </>
  );
}
