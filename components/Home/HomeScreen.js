import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {useUpcomingMatches} from '../../services/api/matches';
import {ScrollContent} from '../Common/ScrollContent';
import {ActiveTeamScreen} from '../Team/ActiveTeamScreen';
import {UpcomingGames} from '../Team/Matches/UpcomingGames';
import {MembershipNotice} from '../Team/Members/MembershipNotice';
import {EmptyRosterNotice} from './EmptyRosterNotice';
import {HomeSkeleton} from './HomeSkeleton';
import {LinkedAthletes} from './LinkedAthletes';
import {RecentMatches} from './RecentMatches';
import {TeamList} from './TeamList';

export function HomeScreen() {
  return (
    <ActiveTeamScreen skeleton={<HomeSkeleton />}>
      {team => <HomeContent key={team.id} team={team} />}
    </ActiveTeamScreen>
  );
}

function HomeContent({team}) {
  const queryClient = useQueryClient();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  const {data: games = []} = useUpcomingMatches(team.id, {subscribed: useIsFocused()});
  return (
    <ScrollContent
      ref={scrollRef}
      onRefresh={() => queryClient.refetchQueries({type: 'active'})}
      contentStyle={styles.content}>
      <EmptyRosterNotice team={team} />
      <MembershipNotice team={team} />
      {team.athleteLinks.length > 0 && <LinkedAthletes team={team} />}
      <RecentMatches team={team} />
      {games.length > 0 && <UpcomingGames team={team} games={games} />}
      <TeamList activeTeam={team} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {gap: 20, paddingTop: spacing.sm},
});
