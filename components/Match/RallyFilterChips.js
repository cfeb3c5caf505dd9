import {ChipRow} from '../Common/ChipRow';
import {FilterChip} from '../Common/FilterChip';
import {RALLY_FILTERS} from './rallyFilters';

export function RallyFilterChips({filter, onChange}) {
  return (
    <ChipRow>
      {RALLY_FILTERS.map(option => (
        <FilterChip
          key={option.label}
          label={option.label}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
