import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {MatchTrend} from '../Charts/MatchTrend';
import {selectTrendMatches} from '../Charts/selectTrendMatches';
import {Card} from '../Common/Card';
import {ChipRow} from '../Common/ChipRow';
import {FilterChip} from '../Common/FilterChip';
import {formatCount} from '../Common/formatting';
import {Icon} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';
import {Text} from '../Common/Text';
import {Figure} from '../Stats/Figure';
import {describeMatch} from './matchOptions';
import {hasEnoughAttempts, hasFigureClips, listTrends, subtractRounded} from './playerFigures';

/** One figure at a time across the player's matches. */
export function PlayerTrends({stats, position, onPlay}) {
  const [selectedField, setSelectedField] = useState(null);
  const trends = listTrends(stats.totals, position);
  const selected = trends.find(trend => trend.field === selectedField) ?? trends[0];
  if (!selected) {
    return null;
  }
  return (
    <View>
      <ChipRow style={styles.chips}>
        {trends.map(trend => (
          <FilterChip
            key={trend.field}
            label={trend.label}
            isSelected={trend === selected}
            onPress={() => setSelectedField(trend.field)}
          />
        ))}
      </ChipRow>
      <FigureTrendCard stats={stats} trend={selected} onPlay={onPlay} />
    </View>
  );
}

function FigureTrendCard({stats, trend, onPlay}) {
  const {name, field, format, minStep} = trend;
  const getValue = ({totals}) => totals[field];
  const matches = selectTrendMatches(
    stats.matches.filter(match => getValue(match) !== null),
    match => hasEnoughAttempts(match.totals, trend),
  );
  const average = getValue(stats);
  const matchCount = formatCount(matches.length, 'match', 'matches');
  return (
    <Card style={styles.card}>
      <Text variant="label" color={colors.textMuted}>
        {name} · {matchCount}
      </Text>
      <View style={styles.header}>
        <Figure label={`${name} this season: ${format(average)}`} onPress={() => onPlay(trend)}>
          <Text variant="score">{format(average)}</Text>
        </Figure>
        {matches.length > 1 && (
          <LatestDifference
            difference={subtractRounded(getValue(matches.at(-1)), average, trend)}
            trend={trend}
          />
        )}
      </View>
      <MatchTrend
        label={`${name} by match`}
        matches={matches}
        getValue={getValue}
        average={average}
        formatValue={format}
        minStep={minStep}
        renderMatch={match => <MatchFigureRow match={match} trend={trend} onPlay={onPlay} />}
      />
    </Card>
  );
}

function LatestDifference({difference, trend}) {
  const sign = difference > 0 ? '+' : '−';
  return (
    <View accessible style={styles.difference}>
      <Text variant="title" color={difference > 0 ? colors.success : colors.textSecondary}>
        {difference === 0 ? 'Level' : sign + trend.format(Math.abs(difference))}
      </Text>
      <Text variant="caption" color={colors.textMuted} align="right">
        last match vs season
      </Text>
    </View>
  );
}

function MatchFigureRow({match, trend, onPlay}) {
  const hasClips = hasFigureClips(match.totals, trend);
  return (
    <ListRow
      title={`vs ${match.opponent}`}
      subtitle={describeMatch(match)}
      value={
        <View style={styles.value}>
          {hasClips && <Icon name="play" size={20} color={colors.accentText} />}
          <Text variant="title">{trend.format(match.totals[trend.field])}</Text>
        </View>
      }
      hasChevron={false}
      onPress={hasClips ? () => onPlay(trend, match) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  chips: {marginHorizontal: -spacing.gutter, marginTop: -spacing.sm, marginBottom: spacing.sm},
  card: {paddingBottom: 0},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm},
  difference: {flex: 1, alignItems: 'flex-end'},
  value: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
