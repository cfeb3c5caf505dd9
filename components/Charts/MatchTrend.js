import {format} from 'date-fns';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {Divider} from '../Common/Divider';
import {TrendChart} from './TrendChart';

/**
 * A `TrendChart` of `getValue(match)` over `matches` (at least one), above `renderMatch(match)` for
 * the selected one, at first the latest.
 */
export function MatchTrend({matches, getValue, renderMatch, ...chartProps}) {
  const [selectedMatchId, setSelectedMatchId] = useState(null);
  const selected = matches.find(match => match.matchId === selectedMatchId) ?? matches.at(-1);
  return (
    <>
      <TrendChart
        points={matches.map(match => ({
          value: getValue(match),
          label: format(match.date, 'MMM d'),
        }))}
        selectedIndex={matches.indexOf(selected)}
        onSelect={index => setSelectedMatchId(matches[index].matchId)}
        {...chartProps}
      />
      <View style={styles.selectedMatch}>
        <Divider />
        {renderMatch(selected)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  selectedMatch: {marginTop: spacing.sm},
});
