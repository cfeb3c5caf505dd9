import {StyleSheet, View} from 'react-native';

import {colors} from '../../constants/theme';
import {listSetPoints} from '../../services/score/computeScoreboard';
import {Card} from '../Common/Card';
import {getTeamInitials} from '../Common/initials';
import {Text} from '../Common/Text';
import {SIDES} from './sides';

const TYPICAL_SET_POINT_COUNT = 46;
const LABEL_WIDTH = 34;

/** The rally line of the current set: one block per point, ours above the axis and theirs below. */
export function PointByPoint({match, scoreboard}) {
  const points = listSetPoints(scoreboard);
  const slotWidth = `${100 / Math.max(TYPICAL_SET_POINT_COUNT, points.length)}%`;
  return (
    <Card aria-hidden>
      {SIDES.map(({side, nameKey, accent}) => (
        <View key={side} style={styles.row}>
          <Text variant="label" color={accent} style={styles.label}>
            {getTeamInitials(match[nameKey])}
          </Text>
          <View style={[styles.lane, side === 'home' && styles.axis]}>
            {points.map(({winner}, index) => (
              <View key={index} style={{width: slotWidth}}>
                {winner === side && (
                  <View style={[styles.block, {backgroundColor: colors[side]}]} />
                )}
              </View>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  label: {minWidth: LABEL_WIDTH},
  lane: {flex: 1, height: 26, flexDirection: 'row', paddingVertical: 2},
  axis: {borderBottomWidth: 1, borderColor: colors.borderStrong},
  block: {flex: 1, marginRight: 1.5, borderRadius: 1.5},
});
