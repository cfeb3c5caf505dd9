import {combineQueries} from '../../services/api/combineQueries';
import {usePlayers} from '../../services/api/players';
import {useTeam} from '../../services/api/teams';
import {MomentGridSkeleton} from '../ClipEditor/MomentGridSkeleton';
import {QueryScreen} from '../Common/QueryScreen';
import {ReelBuilder} from './ReelBuilder';

/**
 * Route parameters: `teamId`, and optionally `playerId` (whose moments to show first),
 * `initialValues` (of the form) and `reelId` (of a reel to replace).
 */
export function ReelBuilderScreen({route}) {
  const {teamId, ...builderProps} = route.params;
  const title = builderProps.reelId ? 'Edit reel' : 'New reel';
  const query = combineQueries({team: useTeam(teamId), roster: usePlayers(teamId)});
  return (
    <QueryScreen
      query={query}
      title={title}
      subject="The reel builder"
      skeleton={<MomentGridSkeleton />}>
      {({team, roster}) => (
        <ReelBuilder title={title} team={team} roster={roster} {...builderProps} />
      )}
    </QueryScreen>
  );
}
