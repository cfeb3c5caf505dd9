import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../../constants/theme';
import {TrendChart} from '../Charts/TrendChart';
import {Card} from '../Common/Card';
import {Divider} from '../Common/Divider';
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
  const [selectedMatchId, setSelectedMatchId] = useState(null);
  const {name, stat, formatValue, minStep} = RATE_DEFINITIONS[rateKey];
  const matches = analytics.trend.filter(match => match.rates[rateKey] !== null);
  const selected = matches.find(match => match.matchId === selectedMatchId) ?? matches.at(-1);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable aria-label={`Trend: ${name}`} onPress={rateSheet.open} style={styles.title}>
          <Text variant="title">{name}</Text>
          <Icon name="menu-down" color={colors.textSecondary} />
        </Touchable>
        {selected && (
          <TextLink label="Watch" icon="play" onPress={() => onPlay(name, {stats: [stat]})} />
        )}
      </View>
      {selected ? (
        <>
          <TrendChart
            label={`${name} by match`}
            points={matches.map(match => ({
              value: match.rates[rateKey],
              label: format(match.date, 'MMM d'),
            }))}
            average={analytics.rates[rateKey]}
            formatValue={formatValue}
            minStep={minStep}
            selectedIndex={matches.indexOf(selected)}
            onSelect={index => setSelectedMatchId(matches[index].matchId)}
          />
          <View style={styles.selectedMatch}>
            <Divider />
            <ListRow
              title={`vs ${selected.opponent}`}
              subtitle={`${formatDay(selected.date)} · ${formatScore(selected.setsHome, selected.setsAway)}`}
              value={<Text variant="title">{formatValue(selected.rates[rateKey])}</Text>}
              onPress={() => navigation.navigate('Match', {matchId: selected.matchId})}
            />
          </View>
        </>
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
  header: {flexDirection: 'row', justifyContent: 'space-between'},
  title: {minHeight: sizes.target, flexDirection: 'row', alignItems: 'center'},
  selectedMatch: {marginTop: spacing.sm},
  emptyMessage: {paddingVertical: spacing.xxl},
});
