import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing, withOpacity} from '../../constants/theme';
import {findLeader} from '../../services/score/computeScoreboard';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {SIDE_DETAILS} from '../Live/sides';

function describeResult(match, {setNo, sets, setsHome, setsAway, isMatchComplete}) {
  const winner = isMatchComplete ? findLeader(setsHome, setsAway) : sets.at(-1).winner;
  const subject = isMatchComplete ? 'the match' : `set ${setNo}`;
  return winner
    ? `${match[SIDE_DETAILS[winner].nameKey]} won ${subject}`
    : `The teams tied ${subject}`;
}

/** Names the winner of the set that has just ended, or of the match. */
export function SetResult({match, scoreboard}) {
  return (
    <View role="status" style={styles.result}>
      <Icon name="trophy" size={20} color={colors.success} />
      <Text variant="bodyStrong" color={colors.success} style={styles.text}>
        {describeResult(match, scoreboard)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: withOpacity(colors.success, 0.14),
  },
  text: {flexShrink: 1},
});
