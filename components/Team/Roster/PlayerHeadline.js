import {StyleSheet, View} from 'react-native';

import {colors} from '../../../constants/theme';
import {useSeasonScoreSheet} from '../../../services/api/stats';
import {Text} from '../../Common/Text';

/** The season count that best stands for `player`, such as 172 digs. Renders nothing without one. */
export function PlayerHeadline({player}) {
  const boxScores = useSeasonScoreSheet(player.teamId).data?.players;
  const headline = boxScores?.find(({playerId}) => playerId === player.id)?.headline;
  if (!headline) {
    return null;
  }
  return (
    <View accessible style={styles.headline}>
      <Text variant="number">{headline.count}</Text>
      <Text variant="caption" color={colors.textMuted}>
        {headline.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {alignItems: 'flex-end'},
});
