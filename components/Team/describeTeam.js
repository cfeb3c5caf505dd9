import {DISCIPLINE_LABELS} from '../../constants/volleyball';

/** Returns a team's subtitle, such as "Indoor · 2026–27". */
export function describeTeam(team) {
  return `${DISCIPLINE_LABELS[team.discipline]} · ${team.season}`;
}
