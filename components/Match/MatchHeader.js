import {PERMISSIONS} from '../../constants/permissions';
import {useTeam} from '../../services/api/teams';
import {formatDay, formatScore} from '../Common/formatting';
import {NavigationBar} from '../Common/NavigationBar';
import {PermissionGate} from '../Common/PermissionGate';
import {MatchMenu} from './MatchMenu';

function describeResult({teamName, setsHome, setsAway}) {
  if (setsHome === setsAway) {
    return teamName;
  }
  return `${setsHome > setsAway ? 'Won' : 'Lost'} ${formatScore(setsHome, setsAway)}`;
}

export function MatchHeader({match}) {
  const {data: team} = useTeam(match.teamId);
  return (
    <NavigationBar
      title={`vs ${match.opponent}`}
      subtitle={`${describeResult(match)} · ${formatDay(match.date)}`}>
      <PermissionGate team={team} permission={PERMISSIONS.editMatches}>
        <MatchMenu match={match} />
      </PermissionGate>
    </NavigationBar>
  );
}
