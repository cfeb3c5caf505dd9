import {useState} from 'react';

import {useMomentPages} from '../../services/api/highlights';
import {MomentGrid} from '../ClipEditor/MomentGrid';
import {MomentGridSkeleton} from '../ClipEditor/MomentGridSkeleton';
import {Button} from '../Common/Button';
import {formatCount, formatDay} from '../Common/formatting';
import {QueryView} from '../Common/QueryView';
import {StateView} from '../Common/StateView';
import {getPagingProps} from '../Library/getPagingProps';
import {MomentFilterRow} from './MomentFilterRow';
import {getInitialFilters} from './momentFilters';
import {canBuildReel} from './reelPermissions';

/** The team's touches across its matches, starting with those of `playerId`. */
export function MomentPicker({team, roster, playerId, ...gridProps}) {
  const canPickTeam = canBuildReel(team);
  const players = roster.filter(player => canBuildReel(team, player.id));
  const defaultPlayer = canPickTeam ? undefined : players[0];
  const [filters, setFilters] = useState(
    getInitialFilters(players.find(player => player.id === playerId) ?? defaultPlayer),
  );
  const query = useMomentPages(team.id, filters);

  return (
    <>
      <MomentFilterRow
        teamId={team.id}
        players={players}
        canPickTeam={canPickTeam}
        filters={filters}
        onChange={setFilters}
      />
      <QueryView query={query} subject="The moments" skeleton={<MomentGridSkeleton />}>
        {matches =>
          matches.length === 0 ? (
            <NoMomentsState filters={filters} onChange={setFilters} />
          ) : (
            <MomentGrid
              key={JSON.stringify(filters)}
              groups={matches.map(createMatchGroup)}
              {...gridProps}
              {...getPagingProps(query)}
            />
          )
        }
      </QueryView>
    </>
  );
}

function createMatchGroup({matchId, opponent, date, clips}) {
  const subtitle = `${formatDay(date)} · ${formatCount(clips.length, 'moment')}`;
  return {key: matchId, title: `vs ${opponent}`, subtitle, clips};
}

function NoMomentsState({filters, onChange}) {
  if (!filters.type && !filters.outcome && !filters.matchId) {
    return (
      <StateView
        icon="filmstrip-off"
        title="No moments yet"
        message="Touches appear here once a match with video has been analyzed."
      />
    );
  }
  return (
    <StateView
      icon="filter-off-outline"
      title="No matching moments"
      message="No analyzed match has a play like this.">
      <Button
        label="Show every play"
        variant="outline"
        onPress={() => onChange({...filters, type: null, outcome: null, matchId: null})}
      />
    </StateView>
  );
}
