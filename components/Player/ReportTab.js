import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {canActForAthlete} from '../../constants/permissions';
import {colors, spacing} from '../../constants/theme';
import {usePlayerReport} from '../../services/api/playerStats';
import {refetchActiveQueries} from '../../services/api/refetchActiveQueries';
import {FilterMenu} from '../Common/FilterMenu';
import {formatCount} from '../Common/formatting';
import {Notice} from '../Common/Notice';
import {QueryView} from '../Common/QueryView';
import {ScrollContent} from '../Common/ScrollContent';
import {StateView} from '../Common/StateView';
import {Text} from '../Common/Text';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {usePlaySeasonClips} from '../Stats/useClipActions';
import {EmptyTab} from './EmptyTab';
import {listMatchOptions} from './matchOptions';
import {ReportInsight} from './ReportInsight';

const SEASON_OPTION = {value: null, label: 'Whole season'};

export function ReportTab({player, team, stats: {matches}, initialMatchId}) {
  if (!canActForAthlete(team, player.id)) {
    const isAwaitingConfirmation = team.athleteLinks.some(link => link.playerId === player.id);
    return (
      <EmptyTab
        icon="lock-outline"
        title="This report is private"
        message={
          isAwaitingConfirmation
            ? `It opens once a coach confirms your link to ${player.name}.`
            : `Only ${player.name}, their family and the coaches can read it.`
        }
      />
    );
  }
  if (matches.length === 0) {
    return (
      <EmptyTab
        icon="lightbulb-on-outline"
        title="No report yet"
        message="After each analyzed match, it shows a strength, what’s improving and a drill to try."
      />
    );
  }
  return <Reports player={player} matches={matches} initialMatchId={initialMatchId} />;
}

function Reports({player, matches, initialMatchId}) {
  const [selectedId, setSelectedId] = useState(initialMatchId);
  const matchId = matches.some(match => match.matchId === selectedId) ? selectedId : null;
  const query = usePlayerReport(player.id, matchId);
  return (
    <ScrollContent onRefresh={refetchActiveQueries} contentStyle={styles.content}>
      <View style={styles.toolbar}>
        <Text variant="label" color={colors.accentText} style={styles.label}>
          Personal report
        </Text>
        <FilterMenu
          title="Report"
          options={[SEASON_OPTION, ...listMatchOptions(matches)]}
          value={matchId}
          onChange={setSelectedId}
        />
      </View>
      <QueryView
        query={query}
        subject="This report"
        skeleton={<CardsSkeleton heights={[84, 60, 150, 150]} hasGutter={false} />}
        hasOfflineBanner={false}
        isCompact>
        {report => <Report report={report} player={player} />}
      </QueryView>
    </ScrollContent>
  );
}

function Report({report, player}) {
  const playClips = usePlaySeasonClips(player.teamId);
  const {headline, text, insights, trendNote, matchCount} = report;
  if (insights.length === 0) {
    return <StateView isNested icon="timer-sand" title={headline} message={text} />;
  }
  return (
    <>
      <View style={styles.summary}>
        <Text role="heading" variant="display">
          {headline}
        </Text>
        <Text color={colors.textSecondary}>{text}</Text>
      </View>
      {insights.map(insight => (
        <ReportInsight
          key={insight.kind}
          insight={insight}
          onPlay={() => playClips(insight.title, insight.filter)}
        />
      ))}
      {trendNote && (
        <Notice
          icon="trending-up"
          color={colors.accentText}
          title="What’s improving?"
          message={trendNote}
        />
      )}
      <Text variant="caption" color={colors.textMuted}>
        Written from {formatCount(matchCount, 'analyzed match', 'analyzed matches')}. “Typical” is
        everyone on both sides of the net, adjusted for your position. Only {player.name}, their
        family and the coaches can read this.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingTop: spacing.sm},
  toolbar: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.sm},
  label: {flex: 1},
  summary: {gap: spacing.sm, marginBottom: spacing.xs},
});
