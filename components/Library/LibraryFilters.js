import {ChipRow} from '../Common/ChipRow';
import {FilterMenu} from '../Common/FilterMenu';
import {STATUS_STYLES} from '../Common/StatusBadge';
import {describeTeam} from '../Team/describeTeam';
import {getSeasonOptions} from '../Team/seasonLabels';

export const NO_FILTERS = {teamId: null, season: null, status: null};

const STATUS_OPTIONS = [
  {value: null, label: 'Any status'},
  ...['ready', 'processing', 'uploading', 'failed', 'live', 'scheduled'].map(status => ({
    value: status,
    label: STATUS_STYLES[status].label,
  })),
];

export function LibraryFilters({teams, filters, onChange}) {
  const teamOptions = teams.map(team => ({
    value: team.id,
    label: team.name,
    description: describeTeam(team),
  }));
  return (
    <ChipRow>
      <FilterMenu
        title="Team"
        options={[{value: null, label: 'All teams'}, ...teamOptions]}
        value={filters.teamId}
        onChange={teamId => onChange({...filters, teamId})}
      />
      <FilterMenu
        title="Season"
        options={getSeasonOptions(teams)}
        value={filters.season}
        onChange={season => onChange({...filters, season})}
      />
      <FilterMenu
        title="Status"
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={status => onChange({...filters, status})}
      />
    </ChipRow>
  );
}
