import {FailedPanel} from './FailedPanel';
import {LivePanel} from './LivePanel';
import {ProcessingPanel} from './ProcessingPanel';
import {ScheduledPanel} from './ScheduledPanel';
import {UploadingPanel} from './UploadingPanel';

const PANELS_BY_STATUS = {
  scheduled: ScheduledPanel,
  live: LivePanel,
  uploading: UploadingPanel,
  processing: ProcessingPanel,
  failed: FailedPanel,
};

/** Explains a match whose status is not `ready`. */
export function MatchStatusPanel({match}) {
  const Panel = PANELS_BY_STATUS[match.status];
  return <Panel match={match} />;
}
