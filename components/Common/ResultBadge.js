import {StyleSheet, View} from 'react-native';

import {formatScore} from './formatting';
import {ResultMark} from './ResultMark';
import {Text} from './Text';

/** A match's result in sets. Renders nothing before a set is complete, and no mark for a tie. */
export function ResultBadge({setsHome, setsAway}) {
  if (!setsHome && !setsAway) {
    return null;
  }
  return (
    <View style={styles.badge}>
      {setsHome !== setsAway && <ResultMark isWin={setsHome > setsAway} />}
      <Text variant="stat">{formatScore(setsHome, setsAway)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
