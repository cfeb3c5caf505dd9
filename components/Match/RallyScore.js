import {StyleSheet, View} from 'react-native';

import {colors, fonts} from '../../constants/theme';
import {Text} from '../Common/Text';

const WINNER_COLORS = {
  home: {fill: colors.accentFill, text: colors.textPrimary},
  away: {fill: colors.away, text: colors.background},
};

/** The score after `rally`, with the winner's points on that team's color. */
export function RallyScore({rally}) {
  return (
    <View style={styles.score}>
      <Points
        value={rally.pointsHome}
        winnerColors={rally.winner === 'home' && WINNER_COLORS.home}
      />
      <Points
        value={rally.pointsAway}
        winnerColors={rally.winner === 'away' && WINNER_COLORS.away}
      />
    </View>
  );
}

function Points({value, winnerColors}) {
  return (
    <View style={[styles.points, winnerColors && {backgroundColor: winnerColors.fill}]}>
      <Text
        variant="number"
        color={winnerColors ? winnerColors.text : colors.textMuted}
        style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  score: {flexDirection: 'row'},
  points: {width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 8},
  value: {fontFamily: fonts.condensedBold},
});
