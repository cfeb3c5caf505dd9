import {actionStyles} from '../../constants/theme';
import {MAX_PAGE_SIZE, useMatches} from '../../services/api/matches';
import {ChipRow} from '../Common/ChipRow';
import {FilterMenu} from '../Common/FilterMenu';
import {formatDay} from '../Common/formatting';
import {selectType} from './momentFilters';

const ALL_PLAYERS = {value: null, label: 'All players'};
const TYPE_OPTIONS = [
  {value: null, label: 'Any action'},
  ...Object.entries(actionStyles).map(([value, {label}]) => ({value, label})),
];
const OUTCOME_OPTIONS = [
  {value: null, label: 'Any outcome'},
  {value: 'point', label: 'Point'},
  {value: 'continue', label: 'In play'},
  {value: 'error', label: 'Error'},
];

/** `players` are those whom the user may pick, and `canPickTeam` adds everyone at once. */
export function MomentFilterRow({teamId, players, canPickTeam, filters, onChange}) {
  const {data: matches = []} = useMatches({teamId, status: 'ready', limit: MAX_PAGE_SIZE});
  const playerOptions = players.map(({id, jersey, name}) => ({
    value: id,
    label: `#${jersey} ${name}`,
  }));
  const matchOptions = matches
    .filter(match => match.videoUrl)
    .map(({id, opponent, date}) => ({
      value: id,
      label: `vs ${opponent}`,
      description: formatDay(date),
    }));
  return (
    <ChipRow>
      <FilterMenu
        title="Player"
        options={canPickTeam ? [ALL_PLAYERS, ...playerOptions] : playerOptions}
        value={filters.playerId}
        isSelected={filters.playerId !== null}
        onChange={playerId => onChange({...filters, playerId})}
      />
      <FilterMenu
        title="Action"
        options={TYPE_OPTIONS}
        value={filters.type}
        onChange={type => onChange(selectType(filters, type))}
      />
      <FilterMenu
        title="Outcome"
        options={OUTCOME_OPTIONS}
        value={filters.outcome}
        onChange={outcome => onChange({...filters, outcome})}
      />
      <FilterMenu
        title="Match"
        options={[{value: null, label: 'All matches'}, ...matchOptions]}
        value={filters.matchId}
        onChange={matchId => onChange({...filters, matchId})}
      />
    </ChipRow>
  );
}
