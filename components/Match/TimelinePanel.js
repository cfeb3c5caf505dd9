import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../../constants/theme';
import {formatCount} from '../Common/formatting';
import {Icon} from '../Common/Icon';
import {OptionSheet} from '../Common/OptionSheet';
import {Switch} from '../Common/Switch';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {useSheet} from '../Common/useSheet';
import {formatSetAndScore} from '../Video/moments';
import {RallyTimeline} from './RallyTimeline';

/** The rally line of the playing set, with the set picker and the skip downtime switch. */
export function TimelinePanel({rallies, viewer}) {
  const {setNo} = viewer.currentRally ?? rallies[0];
  const setRallies = useMemo(
    () => rallies.filter(rally => rally.setNo === setNo),
    [rallies, setNo],
  );
  const [draggedRally, setDraggedRally] = useState(null);
  const selectedRally = draggedRally ?? viewer.currentRally;
  const caption = selectedRally
    ? `Rally ${setRallies.indexOf(selectedRally) + 1} of ${setRallies.length}`
    : formatCount(setRallies.length, 'rally', 'rallies');

  function playRally(rally) {
    setDraggedRally(null);
    viewer.showPosition(rally.startMs);
  }

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <SetPicker rallies={rallies} setNo={setNo} onSelect={playRally} />
        <Text variant="caption" color={colors.textMuted} numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
        <Text aria-hidden variant="caption" maxFontSizeMultiplier={1.3}>
          Skip downtime
        </Text>
        <Switch
          label="Skip downtime"
          value={viewer.isSkippingDowntime}
          onChange={viewer.setIsSkippingDowntime}
        />
      </View>
      <RallyTimeline
        rallies={setRallies}
        selectedRally={selectedRally}
        valueText={selectedRally ? `${caption}, ${selectedRally.title}` : caption}
        onDrag={setDraggedRally}
        onSelect={playRally}
      />
    </View>
  );
}

/** Calls `onSelect` with the first rally of the chosen set. */
function SetPicker({rallies, setNo, onSelect}) {
  const sheet = useSheet();
  const options = rallies
    .filter((rally, index) => rally.setNo !== rallies[index + 1]?.setNo)
    .map(lastRally => ({value: lastRally.setNo, label: formatSetAndScore(lastRally)}));
  const title = <Text variant="title">Set {setNo}</Text>;
  if (options.length === 1) {
    return title;
  }
  return (
    <>
      <Touchable aria-label={`Set ${setNo}, change set`} onPress={sheet.open} style={styles.picker}>
        {title}
        <Icon name="menu-down" size={20} />
      </Touchable>
      <OptionSheet
        {...sheet.props}
        title="Go to set"
        options={options}
        value={setNo}
        onSelect={value => onSelect(rallies.find(rally => rally.setNo === value))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {paddingHorizontal: spacing.gutter, backgroundColor: colors.barBackground},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  caption: {flex: 1},
  picker: {minHeight: sizes.target, flexDirection: 'row', alignItems: 'center'},
});
