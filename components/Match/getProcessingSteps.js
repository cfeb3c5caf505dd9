/** @import {Match} from '../../services/api/schema' */
import {hasProvisionalStats} from '../../services/api/provisionalStats';
import {formatBytes, formatDuration} from '../Common/formatting';

const MIN_DURATION_FOR_MINUTES_SEC = 120;

/** Formats the analyzed part of the video as "52 of 82 min" or "21 of 33 s". */
function formatAnalyzedTime({stageProgress, durationSec}) {
  const [unit, unitSec] = durationSec < MIN_DURATION_FOR_MINUTES_SEC ? ['s', 1] : ['min', 60];
  const total = Math.round(durationSec / unitSec);
  return `${Math.floor(stageProgress * total)} of ${total} ${unit}`;
}

function listSteps(match) {
  const {status, stage, byteCount, videoUrl, durationSec, rallyCount} = match;
  return [
    {
      stage: 'uploading',
      label: status === 'uploading' ? 'Receiving the video' : 'Video uploaded',
      value: formatBytes(byteCount),
    },
    {
      stage: 'preparing',
      label: 'Preparing the video',
      value: videoUrl ? formatDuration(durationSec) : null,
    },
    {
      stage: 'analyzing',
      label: 'Following the play',
      value: stage === 'analyzing' ? formatAnalyzedTime(match) : null,
    },
    {
      stage: 'scoring',
      label: 'Finding rallies',
      value: hasProvisionalStats(match) ? `${rallyCount} so far` : null,
    },
  ];
}

/**
 * Returns the ProgressSteps of an uploading, processing or failed match. A failed step is the last one.
 * @param {Match} match
 */
export function getProcessingSteps(match) {
  const steps = listSteps(match);
  const currentStage = match.status === 'uploading' ? 'uploading' : (match.stage ?? 'preparing');
  const currentIndex = steps.findIndex(step => step.stage === currentStage);
  const doneSteps = steps.slice(0, currentIndex).map(step => ({...step, state: 'done'}));
  if (match.status === 'failed') {
    return [...doneSteps, {...steps[currentIndex], state: 'failed', value: 'Stopped'}];
  }
  // Provisional rallies are found while an earlier step is still running.
  const laterSteps = steps
    .slice(currentIndex + 1)
    .map(step => ({...step, state: step.value ? 'active' : 'pending'}));
  return [...doneSteps, {...steps[currentIndex], state: 'active'}, ...laterSteps];
}
