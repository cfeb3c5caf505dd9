import {StyleSheet, View} from 'react-native';

import {colors, scaleSize, spacing} from '../../constants/theme';
import {VersusBar} from '../Charts/VersusBar';
import {Card} from '../Common/Card';
import {formatCount} from '../Common/formatting';
import {Text} from '../Common/Text';
import {Figure} from '../Stats/Figure';
import {FlaggedNote} from '../Stats/FlaggedNote';
import {hasFlaggedTouches} from '../Stats/statFormats';
import {FIGURES, getKeyFigures, hasFigureClips} from './playerFigures';

const COMPARED_FIGURES = [
  FIGURES.kills,
  {...FIGURES.attackErrors, isLowerBetter: true},
  FIGURES.attackAttempts,
  FIGURES.aces,
  {...FIGURES.serviceErrors, isLowerBetter: true},
  FIGURES.blocks,
  FIGURES.digs,
  FIGURES.assists,
  FIGURES.passRating,
  {...FIGURES.receptionErrors, isLowerBetter: true},
];

const SAMPLE_FORMATTERS = {
  attackEfficiency: ({kills, attackErrors, attackAttempts}) =>
    attackAttempts > 0 ? `(${kills} − ${attackErrors}) ÷ ${attackAttempts}` : 'No attempts',
  passRating: ({receptionAttempts}) => formatCount(receptionAttempts, 'reception'),
  assistsPerSet: ({assists, setsPlayed}) => `${assists} in ${formatCount(setsPlayed, 'set')}`,
};

/** The figures of the two `sides` of CompareTab. It omits those that neither match has. */
export function MatchComparison({sides, position, onPlay}) {
  const {mainFigure} = getKeyFigures(position);
  const figures = COMPARED_FIGURES.filter(
    figure =>
      figure !== mainFigure && sides.some(({match}) => hasFigureClips(match.totals, figure)),
  );
  const comparedStats = figures.flatMap(figure => figure.stats);
  const [firstSetCount, secondSetCount] = sides.map(({match}) => match.totals.setsPlayed);

  function describeSide({name, color, match}, figure) {
    return {
      name,
      color,
      value: match.totals[figure.field],
      isFlagged: hasFlaggedTouches(match.totals, figure.stats),
      onPress: hasFigureClips(match.totals, figure) ? () => onPlay(figure, match) : undefined,
    };
  }

  return (
    <>
      <MainFigureCard sides={sides} figure={mainFigure} onPlay={onPlay} />
      {figures.length > 0 && (
        <Card style={styles.bars}>
          {figures.map(figure => (
            <VersusBar
              key={figure.field}
              label={figure.name}
              left={describeSide(sides[0], figure)}
              right={describeSide(sides[1], figure)}
              formatValue={figure.format}
              isLowerBetter={figure.isLowerBetter}
            />
          ))}
        </Card>
      )}
      <Text variant="caption" color={colors.textMuted}>
        Played {formatCount(firstSetCount, 'set')} in the first match and {secondSetCount} in the
        second. Tap a number to watch it.
      </Text>
      {sides.some(({match}) => hasFlaggedTouches(match.totals, comparedStats)) && <FlaggedNote />}
    </>
  );
}

function MainFigureCard({sides, figure, onPlay}) {
  return (
    <Card variant="feature">
      <Text variant="label" color={colors.textSecondary} align="center">
        {figure.name}
      </Text>
      <View style={styles.mainFigures}>
        {sides.map(({name, textColor, align, match}) => {
          const value = figure.format(match.totals[figure.field]);
          return (
            <Figure
              key={name}
              label={`${figure.name}, ${name}: ${value}`}
              hasClips={hasFigureClips(match.totals, figure)}
              onPress={() => onPlay(figure, match)}
              style={styles.mainFigure}>
              <Text
                variant="score"
                color={textColor}
                align={align}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.mainValue}>
                {value}
              </Text>
              <Text variant="caption" color={colors.textMuted} align={align}>
                {SAMPLE_FORMATTERS[figure.field](match.totals)}
              </Text>
            </Figure>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: {paddingTop: 0, paddingBottom: spacing.lg + spacing.xs},
  mainFigures: {flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm},
  mainValue: {fontSize: scaleSize(56)},
  mainFigure: {flexShrink: 1},
});
