import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {Card} from '../Common/Card';
import {QueryView} from '../Common/QueryView';
import {Section} from '../Common/Section';
import {NoMatchesState} from '../Library/NoMatchesState';
import {CARD_WIDTH, MatchCard} from './MatchCard';
import {MatchCardsSkeleton} from './MatchCardsSkeleton';

export function RecentMatches({team, query}) {
  const navigation = useNavigation();
  return (
    <Section
      title="Recent matches"
      actionLabel="See all"
      onAction={query.data?.length > 0 ? () => navigation.navigate('Library') : undefined}>
      <QueryView
        query={query}
        subject="The match list"
        skeleton={<MatchCardsSkeleton />}
        hasOfflineBanner={false}
        isCompact>
        {matches => <MatchCarousel team={team} matches={matches} />}
      </QueryView>
    </Section>
  );
}

function MatchCarousel({team, matches}) {
  if (matches.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <NoMatchesState team={team} isCompact />
      </Card>
    );
  }
  if (matches.length === 1) {
    return <MatchCard match={matches[0]} width="100%" />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + spacing.md}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.cards}>
      {matches.map(match => (
        <MatchCard key={match.id} match={match} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  emptyCard: {padding: 0},
  carousel: {marginHorizontal: -spacing.gutter},
  cards: {gap: spacing.md, paddingHorizontal: spacing.gutter},
});
