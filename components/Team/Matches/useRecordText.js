import {useSeasonScoreSheet} from '../../../services/api/stats';
import {formatScore} from '../../Common/formatting';

/** Returns a team's wins and losses as "9–3", or null until it has a result. */
export function useRecordText(teamId) {
  const record = useSeasonScoreSheet(teamId).data?.record;
  return record && record.wins + record.losses > 0 ? formatScore(record.wins, record.losses) : null;
}
