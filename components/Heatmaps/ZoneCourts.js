import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {formatCount} from '../Common/formatting';
import {Text} from '../Common/Text';
import {ZoneCourt} from './ZoneCourt';

/**
 * The zones of `match` on a court, or beside those of `season` on one color scale. Both are
 * `{total, zones}`. `filter` narrows the clips of every zone.
 */
export function ZoneCourts({match, season, onPlay, onPlaySeason, ...courtProps}) {
  if (!season) {
    return (
      <ZoneCourt zones={match.zones} scaleZones={match.zones} onPlay={onPlay} {...courtProps} />
    );
  }
  const scaleZones = [...match.zones, ...season.zones];
  const scopes = [
    {title: 'This match', figures: match, playClips: onPlay},
    {title: 'Season', figures: season, playClips: onPlaySeason},
  ];
  return (
    <View style={styles.row}>
      {scopes.map(({title, figures, playClips}) => (
        <View key={title} style={styles.column}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text variant="caption" color={colors.textMuted} align="center" style={styles.caption}>
            {formatCount(figures.total.locatedCount, courtProps.measure.noun)}
          </Text>
          <ZoneCourt
            isCompact
            zones={figures.zones}
            scaleZones={scaleZones}
            onPlay={playClips}
            {...courtProps}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  column: {flex: 1},
  caption: {marginBottom: spacing.xs},
});
