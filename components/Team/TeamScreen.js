import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {TeamAnalytics} from '../Analytics/TeamAnalytics';
import {IconButton} from '../Common/IconButton';
import {PermissionGate} from '../Common/PermissionGate';
import {TopTabs} from '../Common/TopTabs';
import {FamilyHighlightsTab} from '../Highlights/FamilyHighlightsTab';
import {ActiveTeamScreen} from './ActiveTeamScreen';
import {MatchesTab} from './Matches/MatchesTab';
import {RosterTab} from './Roster/RosterTab';
import {TeamSkeleton} from './TeamSkeleton';
import {useActiveTeam} from './useActiveTeam';

const TABS = [
  {key: 'roster', title: 'Roster', Component: RosterTab},
  {key: 'matches', title: 'Matches', Component: MatchesTab},
  {
    key: 'analytics',
    title: 'Analytics',
    Component: TeamAnalytics,
    permission: PERMISSIONS.viewAnalytics,
  },
  {
    key: 'highlights',
    title: 'Highlights',
    Component: FamilyHighlightsTab,
    permission: PERMISSIONS.viewFamilyHighlights,
  },
];

/** The active team. The route parameter `tab` holds the key of the open top tab. */
export function TeamScreen({navigation, route}) {
  const team = useActiveTeam();
  return (
    <ActiveTeamScreen
      skeleton={<TeamSkeleton />}
      leading={
        <PermissionGate team={team} permission={PERMISSIONS.inviteMembers}>
          <IconButton
            icon="account-plus-outline"
            label="Invite people"
            onPress={() => navigation.navigate('Invite', {teamId: team.id})}
          />
        </PermissionGate>
      }
      trailing={
        <PermissionGate team={team} permission={PERMISSIONS.editTeam}>
          <IconButton
            icon="cog-outline"
            label="Team settings"
            onPress={() => navigation.navigate('TeamSettings', {teamId: team.id})}
          />
        </PermissionGate>
      }>
      {() => (
        <TeamTabs
          key={team.id}
          team={team}
          activeKey={route.params?.tab}
          onChange={tab => navigation.setParams({tab})}
        />
      )}
    </ActiveTeamScreen>
  );
}

function TeamTabs({team, activeKey, onChange}) {
  const tabs = TABS.filter(({permission}) => !permission || hasPermission(team, permission));

  function renderTab(key) {
    const {Component} = tabs.find(tab => tab.key === key);
    return <Component team={team} />;
  }

  return <TopTabs tabs={tabs} activeKey={activeKey} onChange={onChange} renderTab={renderTab} />;
}
