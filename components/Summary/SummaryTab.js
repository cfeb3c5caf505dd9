import {StyleSheet} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useMatchSummary} from '../../services/api/stats';
import {Legend} from '../Charts/Legend';
import {MatchScoreCard} from '../Charts/MatchScoreCard';
import {MomentumChart} from '../Charts/MomentumChart';
import {Card} from '../Common/Card';
import {QueryView} from '../Common/QueryView';
import {ScrollContent} from '../Common/ScrollContent';
import {SectionHeader} from '../Common/SectionHeader';
import {Text} from '../Common/Text';
import {MatchHighlightsCard} from '../Highlights/MatchHighlightsCard';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {FlaggedNote} from '../Stats/FlaggedNote';
import {usePlayMatchClips} from '../Stats/useClipActions';
import {HeadToHead} from './HeadToHead';
import {TopPerformers} from './TopPerformers';

export function SummaryTab({match, onPlayClips}) {
  const summaryQuery = useMatchSummary(match.id);
  const playClips = usePlayMatchClips(match.id, onPlayClips);
  return (
    <QueryView
      query={summaryQuery}
      subject="The summary"
      skeleton={<CardsSkeleton heights={[180, 60, 200, 104]} />}
      hasOfflineBanner={false}>
      {summary => (
        <ScrollContent onRefresh={summaryQuery.refetch}>
          <MatchScoreCard summary={summary} />
          <Recap spans={summary.recap} />
          <Card style={styles.momentum}>
            <SectionHeader title="Momentum">
              <TeamLegend summary={summary} />
            </SectionHeader>
            <MomentumChart sets={summary.sets} />
          </Card>
          <TopPerformers performers={summary.topPerformers} onPlay={playClips} />
          <MatchHighlightsCard match={match} />
          <SectionHeader title="Head to head">
            <TeamLegend summary={summary} />
          </SectionHeader>
          <HeadToHead summary={summary} onPlay={playClips} />
          <FlaggedNote flaggedCount={summary.flaggedCount} />
        </ScrollContent>
      )}
    </QueryView>
  );
}

function Recap({spans}) {
  return (
    <Text color={colors.textSecondary}>
      {spans.map(({text, isEmphasized}, index) =>
        isEmphasized ? (
          <Text key={index} variant="bodyStrong">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

function TeamLegend({summary}) {
  const items = ['home', 'away'].map(side => ({label: summary[side].name, color: colors[side]}));
  return <Legend items={items} />;
}

const styles = StyleSheet.create({
  momentum: {gap: spacing.sm},
});
