import {StyleSheet, View} from 'react-native';

import {colors, fonts, sideColors} from '../../constants/theme';
import {Text} from '../Common/Text';

/** The score after `rally`, with the winner's points on that team's color. */
export function RallyScore({rally}) {
  return (
    <View style={styles.score}>
      <Points value={rally.pointsHome} winnerColors={rally.winner === 'home' && sideColors.home} />
      <Points value={rally.pointsAway} winnerColors={rally.winner === 'away' && sideColors.away} />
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
