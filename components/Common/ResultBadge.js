import {StyleSheet, View} from 'react-native';

import {formatScore} from './formatting';
import {getMatchWinner} from './getMatchWinner';
import {ResultMark} from './ResultMark';
import {Text} from './Text';

/** A match's score in sets, with W or L once it is decided. Renders nothing before a set is complete. */
export function ResultBadge({match}) {
  const {setsHome, setsAway} = match;
  const winner = getMatchWinner(match);
  if (!setsHome && !setsAway) {
    return null;
  }
  return (
    <View style={styles.badge}>
      {winner && <ResultMark isWin={winner === 'home'} />}
      <Text variant="stat">{formatScore(setsHome, setsAway)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
