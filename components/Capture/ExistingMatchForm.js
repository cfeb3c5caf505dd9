import {ScrollContent} from '../Common/ScrollContent';
import {FixtureCard} from '../Live/FixtureCard';
import {VideoSources} from './VideoSources';

export function ExistingMatchForm({match}) {
  const {id, teamId, teamName, opponent, date, discipline, location, format} = match;
  const withMatch = action => () =>
    action({id, teamId, opponent, date, discipline, location, format});
  return (
    <ScrollContent>
      <FixtureCard match={match} startsAt={date} />
      <VideoSources teamName={teamName} withMatch={withMatch} />
    </ScrollContent>
  );
}
