import {formatBytes} from '../Common/formatting';
import {StatusHeading} from './StatusHeading';

/** A match whose video is on another phone. */
export function UploadingPanel({match}) {
  const {byteCount, expectedByteCount} = match;
  return (
    <StatusHeading
      status="uploading"
      title="The video is on its way"
      message={`${formatBytes(byteCount)} has arrived from the phone that has the video. The match can be watched when the rest is here.`}
      progress={expectedByteCount ? Math.min(1, byteCount / expectedByteCount) : null}
    />
  );
}
