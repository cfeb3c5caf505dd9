/** @import {Match} from '../../services/api/schema' */
import {formatBytes} from '../Common/formatting';

const STAGES = [
  {stage: 'preparing', label: 'Preparing the video'},
  {stage: 'analyzing', label: 'Following the ball and players'},
  {stage: 'scoring', label: 'Rallies, touches and score'},
];

const toPendingStep = ({label}) => ({label, state: 'pending'});

/**
 * Returns the ProgressSteps of an uploading, processing or failed match. A failed step is the last one.
 * @param {Match} match
 */
export function getProcessingSteps({status, stage, byteCount}) {
  if (status === 'uploading') {
    const uploadStep = {
      label: 'Receiving the video',
      state: 'active',
      value: formatBytes(byteCount),
    };
    return [uploadStep, ...STAGES.map(toPendingStep)];
  }
  const stageIndex = Math.max(
    0,
    STAGES.findIndex(step => step.stage === stage),
  );
  const doneSteps = [
    {label: 'Video uploaded', state: 'done', value: formatBytes(byteCount)},
    ...STAGES.slice(0, stageIndex).map(({label}) => ({label, state: 'done'})),
  ];
  const currentLabel = STAGES[stageIndex].label;
  if (status === 'failed') {
    return [...doneSteps, {label: currentLabel, state: 'failed', value: 'Stopped'}];
  }
  const pendingSteps = STAGES.slice(stageIndex + 1).map(toPendingStep);
  return [...doneSteps, {label: currentLabel, state: 'active'}, ...pendingSteps];
}
