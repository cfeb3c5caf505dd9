import {formatDateTime} from '../Common/formatting';
import {AddVideoButton} from './AddVideoButton';
import {StatusHeading} from './StatusHeading';

export function ScheduledPanel({match}) {
  const venue = match.location ? `At ${match.location}. ` : '';
  return (
    <>
      <StatusHeading
        status="scheduled"
        title={formatDateTime(match.date)}
        message={`${venue}Rallies and stats appear here once this match has video.`}
      />
      <AddVideoButton match={match} label="Add the video" />
    </>
  );
}
