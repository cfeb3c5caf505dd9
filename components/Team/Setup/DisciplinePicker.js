import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {colors, spacing} from '../../../constants/theme';
import {DEFAULT_FORMATS, DISCIPLINE_LABELS} from '../../../constants/volleyball';
import {Card} from '../../Common/Card';
import {Field} from '../../Common/Field';
import {SelectionMark} from '../../Common/SelectionMark';
import {Text} from '../../Common/Text';

// In meters from the center of the net. The opponent's players mirror ours through that point.
const COURTS = {
  indoor: {
    halfLength: 9,
    attackLinesPath: 'M-3-4.5v9M3-4.5v9',
    players: [-6.4, -1.5].flatMap(x => [-2.7, 0, 2.7].map(y => ({x, y}))),
  },
  beach: {
    halfLength: 8,
    players: [
      {x: -5, y: -1.7},
      {x: -2.5, y: 1.7},
    ],
  },
};

export function DisciplinePicker({value, onChange}) {
  return (
    <Field label="Discipline">
      <View role="radiogroup" aria-label="Discipline" style={styles.options}>
        {Object.entries(COURTS).map(([discipline, court]) => {
          const isSelected = discipline === value;
          return (
            <Card
              key={discipline}
              role="radio"
              aria-label={DISCIPLINE_LABELS[discipline]}
              aria-checked={isSelected}
              onPress={() => onChange(discipline)}
              style={[styles.option, isSelected && styles.selected]}>
              <CourtDiagram court={court} isSelected={isSelected} />
              <View style={styles.titleRow}>
                <Text variant="title">{DISCIPLINE_LABELS[discipline]}</Text>
                <SelectionMark isSelected={isSelected} />
              </View>
              <Text variant="caption" color={colors.textMuted}>
                {court.players.length} a side · sets to {DEFAULT_FORMATS[discipline].setTarget}
              </Text>
            </Card>
          );
        })}
      </View>
    </Field>
  );
}

function CourtDiagram({court: {halfLength, attackLinesPath, players}, isSelected}) {
  return (
    <Svg width="100%" height={80} viewBox="-9.2 -5.2 18.4 10.4">
      <G stroke={isSelected ? colors.accentText : colors.borderStrong} strokeWidth={0.14}>
        <Rect
          x={-halfLength}
          y={-halfLength / 2}
          width={2 * halfLength}
          height={halfLength}
          fill={isSelected ? colors.accentDeep : colors.surfaceElevated}
        />
        {attackLinesPath && <Path d={attackLinesPath} />}
      </G>
      <Path d="M0-5.2v10.4" stroke={colors.textPrimary} strokeWidth={0.28} />
      {players.map(({x, y}) => (
        <G key={`${x},${y}`}>
          <Circle cx={x} cy={y} r={0.52} fill={colors.textPrimary} />
          <Circle cx={-x} cy={-y} r={0.52} fill={colors.away} />
        </G>
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  options: {flexDirection: 'row', gap: spacing.md},
  option: {flex: 1, padding: spacing.md, borderWidth: 2},
  selected: {borderColor: colors.accent, backgroundColor: colors.surfaceSelected},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.md,
  },
});
