import {StyleSheet, View} from 'react-native';

import {scaleSize} from '../../constants/theme';
import {TeamCrest} from './TeamCrest';
import {Text} from './Text';

const COLUMN_WIDTH = scaleSize(76);

/**
 * The crests of two teams with `children` between them. The names have a row of their own: a short
 * one is centered under its crest, and a long one extends to the middle instead of breaking a word.
 */
export function VersusRow({homeName, awayName, crestSize, children, ...viewProps}) {
  return (
    <View style={styles.rows} {...viewProps}>
      <View style={[styles.row, styles.crests]}>
        <View style={styles.column}>
          <TeamCrest name={homeName} side="home" size={crestSize} />
        </View>
        <View style={styles.center}>{children}</View>
        <View style={styles.column}>
          <TeamCrest name={awayName} side="away" size={crestSize} />
        </View>
      </View>
      <View style={styles.row}>
        <TeamName name={homeName} align="left" />
        <TeamName name={awayName} align="right" />
      </View>
    </View>
  );
}

function TeamName({name, align}) {
  return (
    <View style={styles.name}>
      <Text variant="bodyStrong" align={align} numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: 6},
  row: {flexDirection: 'row', justifyContent: 'space-between'},
  crests: {alignItems: 'flex-end'},
  column: {width: COLUMN_WIDTH, flexShrink: 1, alignItems: 'center'},
  center: {alignItems: 'center'},
  name: {minWidth: COLUMN_WIDTH, maxWidth: '48%', alignItems: 'center'},
});
