import {format} from 'date-fns';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {Icon} from '../Common/Icon';
import {Section} from '../Common/Section';
import {Text} from '../Common/Text';
import {Figure} from '../Stats/Figure';
import {FIGURES} from './playerFigures';

export function PersonalBests({stats: {bests, matches}, onPlay}) {
  return (
    <Section title="Personal bests">
      <View style={styles.grid}>
        {bests.map(({field, matchId}) => {
          const match = matches.find(candidate => candidate.matchId === matchId);
          return (
            <BestTile
              key={field}
              figure={FIGURES[field]}
              match={match}
              isNew={matches.length > 1 && match === matches.at(-1)}
              onPlay={onPlay}
            />
          );
        })}
      </View>
    </Section>
  );
}

function BestTile({figure, match, isNew, onPlay}) {
  const value = figure.format(match.totals[figure.field]);
  return (
    <Figure
      label={`Best ${figure.name.toLowerCase()}: ${value} vs ${match.opponent}`}
      onPress={() => onPlay(figure, match)}
      style={styles.tile}>
      <View style={styles.row}>
        <Text variant="stat" style={styles.value}>
          {value}
        </Text>
        {isNew && (
          <Text variant="label" color={colors.warning}>
            New
          </Text>
        )}
        <Icon
          name={isNew ? 'trophy' : 'play'}
          size={18}
          color={isNew ? colors.warning : colors.accentText}
        />
      </View>
      <Text variant="bodyStrong">{figure.name}</Text>
      <Text variant="caption" color={colors.textMuted} numberOfLines={1}>
        {format(match.date, 'MMM d')} vs {match.opponent}
      </Text>
    </Figure>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    width: '40%',
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceElevated,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  value: {flex: 1},
});
