import {ProgressSteps} from '../Common/ProgressSteps';
import {getProcessingSteps} from './getProcessingSteps';
import {StatusHeading} from './StatusHeading';

/** A match whose video is on another phone. */
export function UploadingPanel({match}) {
  const {byteCount, expectedByteCount} = match;
  return (
    <>
      <StatusHeading
        status="uploading"
        title="The video is on its way"
        message="Another phone is sending it. You can watch once all of it has arrived."
        progress={expectedByteCount ? Math.min(1, byteCount / expectedByteCount) : null}
      />
      <ProgressSteps steps={getProcessingSteps(match)} />
    </>
  );
}
