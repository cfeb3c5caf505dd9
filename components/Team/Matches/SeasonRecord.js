import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../../constants/theme';
import {getMatchWinner} from '../../Common/getMatchWinner';
import {ResultMark} from '../../Common/ResultMark';
import {Text} from '../../Common/Text';
import {useRecordText} from './useRecordText';

const RECENT_RESULT_COUNT = 5;

/** The season's wins and losses, with the latest results of `matches` from oldest to newest. */
export function SeasonRecord({teamId, matches}) {
  const recordText = useRecordText(teamId);
  const recentMatches = matches
    .filter(match => match.status === 'ready' && getMatchWinner(match))
    .slice(0, RECENT_RESULT_COUNT)
    .reverse();
  if (!recordText) {
    return null;
  }
  return (
    <View style={styles.record}>
      <View>
        <Text variant="label" color={colors.textMuted}>
          Season record
        </Text>
        <Text variant="score">{recordText}</Text>
      </View>
      <View style={styles.recent}>
        <Text variant="caption" color={colors.textMuted}>
          Latest results
        </Text>
        <View style={styles.marks}>
          {recentMatches.map(match => (
            <ResultMark key={match.id} isWin={getMatchWinner(match) === 'home'} size={28} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  record: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  recent: {alignItems: 'flex-end', gap: spacing.xs, paddingBottom: 6},
  marks: {flexDirection: 'row', gap: spacing.xs},
});
