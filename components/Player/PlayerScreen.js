import {combineQueries} from '../../services/api/combineQueries';
import {usePlayer} from '../../services/api/players';
import {usePlayerStats} from '../../services/api/playerStats';
import {useTeam} from '../../services/api/teams';
import {QueryScreen} from '../Common/QueryScreen';
import {Screen} from '../Common/Screen';
import {StaleDataBanner} from '../Common/StaleDataBanner';
import {TopTabs} from '../Common/TopTabs';
import {PlayerHighlightsTab} from '../Highlights/PlayerHighlightsTab';
import {CompareTab} from './CompareTab';
import {PlayerHeader} from './PlayerHeader';
import {PlayerSkeleton} from './PlayerSkeleton';
import {ReportTab} from './ReportTab';
import {SeasonTab} from './SeasonTab';

const TABS = [
  {key: 'season', title: 'Season', Component: SeasonTab},
  {key: 'compare', title: 'Compare', Component: CompareTab},
  {key: 'report', title: 'Report', Component: ReportTab},
  {key: 'highlights', title: 'Highlights', Component: PlayerHighlightsTab},
];

/** A player's profile. The route's `tab` is the open top tab, and `matchId` selects a match in it. */
export function PlayerScreen({navigation, route}) {
  const {playerId, matchId, tab: activeKey = TABS[0].key} = route.params;
  const playerQuery = usePlayer(playerId);
  const teamQuery = useTeam(playerQuery.data?.teamId);
  const query = combineQueries({
    player: playerQuery,
    stats: usePlayerStats(playerId),
    // Retry would request the team even while its id is unknown.
    ...(playerQuery.data && {team: teamQuery}),
  });

  function renderTab(key) {
    const {Component} = TABS.find(tab => tab.key === key);
    return <Component {...query.data} initialMatchId={matchId} />;
  }

  return (
    <QueryScreen query={query} title="Player" subject="This profile" skeleton={<PlayerSkeleton />}>
      {({player, team}) => (
        <Screen
          header={<PlayerHeader player={player} team={team} isLarge={activeKey === TABS[0].key} />}>
          <StaleDataBanner hasRefreshFailed={Boolean(query.error)} onRetry={query.refetch} />
          <TopTabs
            tabs={TABS}
            activeKey={activeKey}
            onChange={tab => navigation.setParams({tab})}
            renderTab={renderTab}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
