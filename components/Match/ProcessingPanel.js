import {colors} from '../../constants/theme';
import {hasProvisionalStats} from '../../services/api/provisionalStats';
import {formatCount} from '../Common/formatting';
import {ProgressSteps} from '../Common/ProgressSteps';
import {Text} from '../Common/Text';
import {ProvisionalRallyLine} from '../Provisional/ProvisionalRallyLine';
import {getProcessingSteps} from './getProcessingSteps';
import {StatusHeading} from './StatusHeading';

function describeRemainingTime(remainingSec) {
  if (remainingSec === null) {
    return '';
  }
  return remainingSec < 60
    ? 'Less than a minute left. '
    : `About ${formatCount(Math.round(remainingSec / 60), 'minute')} left. `;
}

export function ProcessingPanel({match}) {
  return (
    <>
      <StatusHeading status="processing" title="Analyzing the match" progress={match.progress} />
      {hasProvisionalStats(match) && <ProvisionalRallyLine match={match} />}
      <ProgressSteps steps={getProcessingSteps(match)} />
      <Text variant="caption" color={colors.textMuted} align="center">
        {describeRemainingTime(match.remainingSec)}You can leave this screen.
      </Text>
    </>
  );
}
