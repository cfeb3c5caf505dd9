import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes} from '../../constants/theme';
import {listSetPoints, RECENT_POINT_COUNT} from '../../services/score/computeScoreboard';
import {formatScore} from '../Common/formatting';
import {getTeamInitials} from '../Common/initials';
import {Text} from '../Common/Text';
import {SIDE_DETAILS} from './sides';

/** The last five points of the current set, oldest first, each with the score after it. */
export function RecentPoints({match, scoreboard}) {
  const points = listSetPoints(scoreboard).slice(-RECENT_POINT_COUNT);
  return (
    <View style={styles.row}>
      {Array.from({length: RECENT_POINT_COUNT}, (_, index) =>
        points[index] ? (
          <PointTile
            key={index}
            match={match}
            point={points[index]}
            isLatest={index === points.length - 1}
          />
        ) : (
          <View key={index} style={[styles.tile, styles.emptyTile]} />
        ),
      )}
    </View>
  );
}

function PointTile({match, point, isLatest}) {
  const {nameKey, fill, text, accent} = SIDE_DETAILS[point.winner];
  const score = formatScore(point.pointsHome, point.pointsAway);
  return (
    <View
      accessible
      aria-label={`Point to ${match[nameKey]}, ${score}`}
      style={[styles.tile, isLatest && {backgroundColor: fill}]}>
      <Text variant="label" color={isLatest ? text : accent}>
        {getTeamInitials(match[nameKey])}
      </Text>
      <Text variant="number" color={isLatest ? text : colors.textPrimary} maxFontSizeMultiplier={1}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  tile: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceElevated,
  },
  emptyTile: {backgroundColor: colors.surface},
});
