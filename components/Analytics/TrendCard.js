import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../../constants/theme';
import {MatchTrend} from '../Charts/MatchTrend';
import {selectTrendMatches} from '../Charts/selectTrendMatches';
import {Card} from '../Common/Card';
import {formatDay, formatScore} from '../Common/formatting';
import {Icon} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';
import {OptionSheet} from '../Common/OptionSheet';
import {Text} from '../Common/Text';
import {TextLink} from '../Common/TextLink';
import {Touchable} from '../Common/Touchable';
import {useSheet} from '../Common/useSheet';
import {RATE_DEFINITIONS} from './rateDefinitions';

const RATE_OPTIONS = Object.entries(RATE_DEFINITIONS).map(([value, {name}]) => ({
  value,
  label: name,
}));

/** One rate across the season's matches. The selected match, at first the latest, opens from here. */
export function TrendCard({analytics, rateKey, onChangeRate, onPlay}) {
  const navigation = useNavigation();
  const rateSheet = useSheet();
  const {name, stat, formatValue, minStep} = RATE_DEFINITIONS[rateKey];
  const matches = selectTrendMatches(
    analytics.trend.filter(match => match.rates[rateKey] !== null),
    match => match.setsHome + match.setsAway > 0,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable aria-label={`Trend: ${name}`} onPress={rateSheet.open} style={styles.title}>
          <Text variant="title">{name}</Text>
          <Icon name="menu-down" color={colors.textSecondary} />
        </Touchable>
        {matches.length > 0 && (
          <TextLink label="Watch" icon="play" onPress={() => onPlay(name, {stats: [stat]})} />
        )}
      </View>
      {matches.length > 0 ? (
        <MatchTrend
          label={`${name} by match`}
          matches={matches}
          getValue={match => match.rates[rateKey]}
          average={analytics.rates[rateKey]}
          formatValue={formatValue}
          minStep={minStep}
          renderMatch={match => (
            <ListRow
              title={`vs ${match.opponent}`}
              subtitle={`${formatDay(match.date)} · ${formatScore(match.setsHome, match.setsAway)}`}
              value={<Text variant="title">{formatValue(match.rates[rateKey])}</Text>}
              onPress={() => navigation.navigate('Match', {matchId: match.matchId})}
            />
          )}
        />
      ) : (
        <Text color={colors.textMuted} align="center" style={styles.emptyMessage}>
          No match has this figure yet.
        </Text>
      )}
      <OptionSheet
        {...rateSheet.props}
        title="Trend"
        options={RATE_OPTIONS}
        value={rateKey}
        onSelect={onChangeRate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs, paddingBottom: 0},
  header: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
  title: {minHeight: sizes.target, flexDirection: 'row', alignItems: 'center'},
  emptyMessage: {paddingVertical: spacing.xxl},
});
