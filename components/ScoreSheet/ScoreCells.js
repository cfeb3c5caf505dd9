import {StyleSheet, View} from 'react-native';

import {colors, fonts, sizes, spacing} from '../../constants/theme';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {Figure} from '../Stats/Figure';
import {FlaggedDot} from '../Stats/FlaggedNote';
import {hasFlaggedTouches} from '../Stats/statFormats';
import {hasClips} from './scoreColumns';

// Names stop growing with the numerals, since a row's height is fixed.
const NAME_TEXT_PROPS = {variant: 'bodyStrong', numberOfLines: 1, maxFontSizeMultiplier: 1.3};

export function HeaderCell({field, title, name, sort, onSort, style}) {
  const isSorted = sort.field === field;
  const order = sort.isDescending ? 'highest first' : 'lowest first';
  return (
    <Touchable
      aria-label={`Sort by ${name.toLowerCase()}${isSorted ? `, now ${order}` : ''}`}
      onPress={() => onSort(field)}
      style={[styles.cell, style]}>
      <View>
        <Text variant="label" color={isSorted ? colors.textPrimary : colors.textMuted}>
          {title}
        </Text>
        {isSorted && (
          <Icon
            name={sort.isDescending ? 'menu-down' : 'menu-up'}
            size={18}
            color={colors.accent}
            style={styles.sortIcon}
          />
        )}
      </View>
    </Touchable>
  );
}

export function NameCell({row, side, style, onPress}) {
  const otherColor = {home: colors.warning, away: colors.away}[side];
  const Cell = onPress ? Touchable : View;
  return (
    <Cell
      aria-label={onPress && `Box score of ${row.name}`}
      onPress={onPress}
      style={[style, styles.nameCell]}>
      {row.kind === 'roster' ? (
        <>
          <Text variant="number" color={colors.accentText} style={styles.jersey}>
            {row.jersey}
          </Text>
          <Text style={styles.name} {...NAME_TEXT_PROPS}>
            {row.shortName}
          </Text>
        </>
      ) : (
        <Text
          color={row.kind === 'unknown' ? colors.textMuted : otherColor}
          style={styles.name}
          {...NAME_TEXT_PROPS}
          variant={side === 'home' ? 'caption' : 'bodyStrong'}>
          {row.name}
        </Text>
      )}
    </Cell>
  );
}

export function TotalsNameCell({name, style}) {
  return (
    <View style={[style, styles.nameCell]}>
      <Text style={styles.name} {...NAME_TEXT_PROPS}>
        {name}
      </Text>
    </View>
  );
}

export function ValueCell({column, boxScore, ownerName, width, isEmphasized, onPress}) {
  const text = column.format(boxScore[column.field]);
  const isPlayable = hasClips(boxScore, column);
  const isFlagged = hasFlaggedTouches(boxScore, column.stats);
  const color = isEmphasized ? colors.textPrimary : colors.textSecondary;
  return (
    <Figure
      label={`${ownerName}, ${column.name.toLowerCase()}: ${text}`}
      isFlagged={isFlagged}
      hasClips={isPlayable}
      onPress={onPress}
      style={[styles.cell, {width}]}>
      <Text
        variant="number"
        numberOfLines={1}
        adjustsFontSizeToFit
        color={isPlayable ? color : colors.textMuted}
        style={isEmphasized && styles.emphasized}>
        {text}
      </Text>
      {isFlagged && <FlaggedDot style={styles.flaggedDot} />}
    </Figure>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: sizes.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.sm,
  },
  sortIcon: {position: 'absolute', top: '70%', alignSelf: 'center'},
  nameCell: {alignItems: 'center', paddingLeft: spacing.gutter, paddingRight: spacing.xs},
  jersey: {minWidth: 26},
  name: {flex: 1},
  emphasized: {fontFamily: fonts.condensedBold},
  flaggedDot: {position: 'absolute', top: spacing.md, right: 2},
});
