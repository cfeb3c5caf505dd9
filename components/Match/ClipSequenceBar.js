import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {clamp} from 'react-native-reanimated';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {ScrubArea} from '../Video/ScrubArea';
import {formatSetAndScore} from '../Video/moments';

// Above this count, the gaps between segments would be wider than the segments.
const MAX_SEPARATED_CLIP_COUNT = 40;

/** Names the playing list of clips and shows one segment per clip. */
export function ClipSequenceBar({sequence, onSelect, onClose}) {
  const {title, clips} = sequence;
  const [draggedIndex, setDraggedIndex] = useState(null);
  const selectedIndex = draggedIndex ?? sequence.index;
  const caption = `Clip ${selectedIndex + 1} of ${clips.length}`;
  const clampIndex = index => clamp(Math.floor(index), 0, clips.length - 1);

  function selectClip(index) {
    setDraggedIndex(null);
    onSelect(clampIndex(index));
  }

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="title" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color={colors.textMuted} numberOfLines={1}>
            {caption} · {formatSetAndScore(clips[selectedIndex])}
          </Text>
        </View>
        <IconButton icon="close" label="Close clips" variant="filled" onPress={onClose} />
      </View>
      <ScrubArea
        label="Clips"
        valueText={caption}
        onDrag={fraction => setDraggedIndex(clampIndex(fraction * clips.length))}
        onRelease={fraction => selectClip(fraction * clips.length)}
        onStep={step => selectClip(selectedIndex + step)}
        style={[styles.segments, clips.length <= MAX_SEPARATED_CLIP_COUNT && styles.separated]}>
        {clips.map((clip, index) => (
          <View
            key={clip.id}
            style={[
              styles.segment,
              index < selectedIndex && styles.playedSegment,
              index === selectedIndex && styles.selectedSegment,
            ]}
          />
        ))}
      </ScrubArea>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.barBackground,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  titles: {flex: 1},
  segments: {height: sizes.target - spacing.xs, flexDirection: 'row', alignItems: 'center'},
  separated: {gap: 3},
  segment: {flex: 1, height: 6, borderRadius: radii.badge, backgroundColor: colors.borderStrong},
  playedSegment: {backgroundColor: colors.accent},
  selectedSegment: {minWidth: 4, height: 14, backgroundColor: colors.textPrimary},
});
