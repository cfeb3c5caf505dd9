import {compareAsc, isBefore, startOfToday} from 'date-fns';

import {MAX_PAGE_SIZE, useMatches} from '../../services/api/matches';
import {Button} from '../Common/Button';
import {NavigationBar} from '../Common/NavigationBar';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {ScheduleForm} from './ScheduleForm';

/** Orders matches that are still to come by date, ahead of those whose date has passed. */
function sortForScheduling(matches) {
  const today = startOfToday();
  const byDate = [...matches].sort((first, second) => compareAsc(first.date, second.date));
  const isPast = match => isBefore(match.date, today);
  return [...byDate.filter(match => !isPast(match)), ...byDate.filter(isPast).reverse()];
}

/**
 * Schedules, moves or cancels a stream of the team `teamId`. `matchId` preselects a match.
 * `draft` is `{match, teamName}` from New match; that match is created with its stream.
 */
export function ScheduleStreamScreen({navigation, route}) {
  const {teamId, matchId, draft} = route.params;
  const matchesQuery = useMatches(
    {teamId, status: 'scheduled', limit: MAX_PAGE_SIZE},
    {enabled: !draft, staleTime: 0},
  );

  function renderMatches(matches) {
    if (matches.length > 0) {
      return <ScheduleForm matches={sortForScheduling(matches)} initialMatchId={matchId} />;
    }
    return (
      <StateView
        icon="calendar-plus"
        title="No match to stream yet"
        message="Add the match first. Your team hears about it once the stream is scheduled.">
        <Button
          label="New match"
          icon="plus"
          onPress={() => navigation.replace('NewMatch', {teamId})}
        />
      </StateView>
    );
  }

  return (
    <Screen header={<NavigationBar title="Schedule stream" backIcon="close" />}>
      {draft ? (
        <ScheduleForm isNewMatch matches={[draft.match]} teamName={draft.teamName} />
      ) : (
        <QueryView query={matchesQuery} subject="The match list" hasOfflineBanner={false}>
          {renderMatches}
        </QueryView>
      )}
    </Screen>
  );
}
