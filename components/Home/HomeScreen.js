import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';

import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {spacing} from '../../constants/theme';
import {useUpcomingMatches} from '../../services/api/matches';
import {refetchActiveQueries} from '../../services/api/refetchActiveQueries';
import {useStreams} from '../../services/api/streams';
import {RecentComments} from '../Comment/RecentComments';
import {IconButton} from '../Common/IconButton';
import {PermissionGate} from '../Common/PermissionGate';
import {ScrollContent} from '../Common/ScrollContent';
import {LiveBanners} from '../Live/LiveBanners';
import {UpcomingStreams} from '../Schedule/UpcomingStreams';
import {ActiveTeamScreen} from '../Team/ActiveTeamScreen';
import {UpcomingGames} from '../Team/Matches/UpcomingGames';
import {MembershipNotice} from '../Team/Members/MembershipNotice';
import {useActiveTeam} from '../Team/useActiveTeam';
import {HomeSkeleton} from './HomeSkeleton';
import {LinkedAthletes} from './LinkedAthletes';
import {RecentMatches} from './RecentMatches';
import {SetupSteps} from './SetupSteps';
import {TeamList} from './TeamList';
import {useRecentMatches} from './useRecentMatches';

export function HomeScreen({navigation}) {
  const team = useActiveTeam();
  return (
    <ActiveTeamScreen
      skeleton={<HomeSkeleton />}
      leading={
        <PermissionGate team={team} permission={PERMISSIONS.keepScore}>
          <IconButton
            icon="qrcode-scan"
            label="Keep score"
            onPress={() => navigation.navigate('ScanScorerCode')}
          />
        </PermissionGate>
      }
      trailing={
        <PermissionGate team={team} permission={PERMISSIONS.scheduleStreams}>
          <IconButton
            icon="calendar-plus"
            label="Schedule a stream"
            onPress={() => navigation.navigate('ScheduleStream', {teamId: team.id})}
          />
        </PermissionGate>
      }>
      {() => <HomeContent key={team.id} team={team} />}
    </ActiveTeamScreen>
  );
}

function HomeContent({team}) {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  const recentQuery = useRecentMatches(team.id);
  const needsFirstMatch =
    recentQuery.data?.length === 0 && hasPermission(team, PERMISSIONS.captureVideo);
  const {data: games = []} = useUpcomingMatches(team.id, {subscribed: useIsFocused()});
  const {data: streams = []} = useStreams();
  const unstreamedGames = games.filter(game => !streams.some(({matchId}) => matchId === game.id));
  return (
    <ScrollContent ref={scrollRef} onRefresh={refetchActiveQueries} contentStyle={styles.content}>
      <LiveBanners />
      <SetupSteps team={team} needsFirstMatch={needsFirstMatch} />
      <MembershipNotice team={team} />
      {team.athleteLinks.length > 0 && <LinkedAthletes team={team} />}
      <UpcomingStreams team={team} />
      {!needsFirstMatch && <RecentMatches team={team} query={recentQuery} />}
      <RecentComments team={team} />
      {unstreamedGames.length > 0 && <UpcomingGames team={team} games={unstreamedGames} />}
      <TeamList activeTeam={team} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {gap: 20, paddingTop: spacing.sm},
});
