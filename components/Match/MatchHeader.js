import {PERMISSIONS} from '../../constants/permissions';
import {useTeam} from '../../services/api/teams';
import {formatDay, formatScore} from '../Common/formatting';
import {getMatchWinner} from '../Common/getMatchWinner';
import {NavigationBar} from '../Common/NavigationBar';
import {PermissionGate} from '../Common/PermissionGate';
import {ShareButton} from '../Share/ShareButton';
import {MatchMenu} from './MatchMenu';

function describeResult(match) {
  const winner = getMatchWinner(match);
  if (!winner) {
    return match.teamName;
  }
  return `${winner === 'home' ? 'Won' : 'Lost'} ${formatScore(match.setsHome, match.setsAway)}`;
}

export function MatchHeader({match}) {
  const {data: team} = useTeam(match.teamId);
  return (
    <NavigationBar
      title={`vs ${match.opponent}`}
      subtitle={`${describeResult(match)} · ${formatDay(match.date)}`}>
      <ShareButton target={{type: 'match', match}} />
      <PermissionGate team={team} permission={PERMISSIONS.editMatches}>
        <MatchMenu match={match} />
      </PermissionGate>
    </NavigationBar>
  );
}
