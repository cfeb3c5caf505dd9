import {LinearGradient} from 'expo-linear-gradient';
import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {colors, scaleSize, spacing, withOpacity} from '../../constants/theme';
import {useRefreshControl} from '../Common/useRefreshControl';
import {HeaderCell, NameCell, TotalsNameCell, ValueCell} from './ScoreCells';
import {getNextSort, SCORE_COLUMNS, sortRows} from './scoreColumns';

const NAME_COLUMN_WIDTH = scaleSize(122);
const ROW_HEIGHT = 46;
const HINT_WIDTH = 16;
const MAX_FONT_SCALE = 1.3;

/**
 * A team's box scores, with a frozen name column and header row. It scrolls with `header` above it
 * and `footer` below. `onSelectFigure(column, row)` has no `row` for the team's totals.
 */
export function ScoreTable({
  team,
  side,
  isStale,
  header,
  footer,
  onSelectPlayer,
  onSelectFigure,
  onRefresh,
}) {
  const [sort, setSort] = useState({field: 'points', isDescending: true});
  const refreshControl = useRefreshControl(onRefresh);
  const scrollX = useSharedValue(0);
  const scrollHandler = useAnimatedScrollHandler(event => scrollX.set(event.contentOffset.x));
  const headerStyle = useAnimatedStyle(() => ({transform: [{translateX: -scrollX.get()}]}));

  // Both halves of a row need the same height, so it follows the font size instead of the content.
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const getRowStyle = index => [
    styles.row,
    {height: ROW_HEIGHT * scale},
    index % 2 === 0 && styles.stripe,
  ];
  const totalsStyle = [
    getRowStyle(1),
    styles.totals,
    {borderTopColor: colors[side], backgroundColor: withOpacity(colors[side], 0.16)},
  ];
  const rows = sortRows(team.players, sort);
  const sortProps = {sort, onSort: field => setSort(getNextSort(sort, field))};

  const renderValues = (boxScore, row) =>
    SCORE_COLUMNS.map(column => (
      <ValueCell
        key={column.field}
        column={column}
        boxScore={boxScore}
        ownerName={row?.name ?? team.name}
        width={column.width * scale}
        isEmphasized={!row || column.field === sort.field}
        onPress={onSelectFigure && (() => onSelectFigure(column, row))}
      />
    ));

  return (
    <ScrollView indicatorStyle="white" refreshControl={refreshControl} stickyHeaderIndices={[1]}>
      <View>{header}</View>
      <View style={styles.header}>
        <View style={styles.row}>
          <View style={styles.names}>
            <HeaderCell
              field="jersey"
              title="Player"
              name="jersey"
              style={styles.nameHeader}
              {...sortProps}
            />
          </View>
          <View style={styles.headerViewport}>
            <Animated.View style={[styles.row, headerStyle]}>
              {SCORE_COLUMNS.map(({field, abbreviation, name, width}) => (
                <HeaderCell
                  key={field}
                  field={field}
                  title={abbreviation}
                  name={name}
                  style={{width: width * scale}}
                  {...sortProps}
                />
              ))}
            </Animated.View>
          </View>
        </View>
      </View>
      <View style={[styles.row, isStale && styles.stale]}>
        <View style={styles.names}>
          {rows.map((row, index) => (
            <NameCell
              key={row.key}
              row={row}
              side={side}
              style={getRowStyle(index)}
              onPress={onSelectPlayer && (() => onSelectPlayer(row))}
            />
          ))}
          <TotalsNameCell name={team.name} style={totalsStyle} />
        </View>
        <Animated.ScrollView
          horizontal
          bounces={false}
          indicatorStyle="white"
          onScroll={scrollHandler}>
          <View>
            {rows.map((row, index) => (
              <View key={row.key} style={[getRowStyle(index), styles.values]}>
                {renderValues(row, row)}
              </View>
            ))}
            <View style={[totalsStyle, styles.values]}>{renderValues(team.totals)}</View>
          </View>
        </Animated.ScrollView>
        <ScrollHint scrollX={scrollX} />
      </View>
      {footer}
    </ScrollView>
  );
}

/** Fades the table's right edge until it has been scrolled, to show that more columns follow. */
function ScrollHint({scrollX}) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - scrollX.get() / HINT_WIDTH),
  }));
  return (
    <Animated.View style={[styles.hint, fadeStyle]}>
      <LinearGradient
        colors={[withOpacity(colors.background, 0), colors.background]}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 0}}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  header: {backgroundColor: colors.background},
  headerViewport: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
  names: {width: NAME_COLUMN_WIDTH, borderRightWidth: 1, borderRightColor: colors.border},
  nameHeader: {alignItems: 'flex-start', paddingLeft: spacing.gutter},
  values: {paddingRight: spacing.sm},
  stripe: {backgroundColor: colors.surface},
  totals: {borderTopWidth: 1},
  hint: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: HINT_WIDTH,
    pointerEvents: 'none',
  },
  stale: {opacity: 0.5, pointerEvents: 'none'},
});
