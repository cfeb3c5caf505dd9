import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Thumbnail} from '../Common/Thumbnail';
import {ScrubArea} from '../Video/ScrubArea';
import {sumDurationsMs} from './clipFormats';

// With more clips than this, neighbors share a frame.
const MAX_FRAME_COUNT = 12;
const PLAYHEAD_WIDTH = 4;

/** The pictures of `clips`, each as wide as it is long. The other props are those of ScrubArea. */
export function Filmstrip({clips, playedFraction, ...scrubProps}) {
  return (
    <ScrubArea label="Preview position" style={styles.area} {...scrubProps}>
      <Frames clips={clips} />
      <View style={[styles.playhead, {left: `${100 * playedFraction}%`}]} />
    </ScrubArea>
  );
}

const Frames = memo(function FrameRow({clips}) {
  const groupSize = Math.ceil(clips.length / MAX_FRAME_COUNT);
  const groups = Array.from({length: Math.ceil(clips.length / groupSize)}, (_, index) =>
    clips.slice(index * groupSize, (index + 1) * groupSize),
  );
  return (
    <View style={styles.frames}>
      {groups.map(group => (
        <View key={group[0].id} style={[styles.frame, {flex: sumDurationsMs(group)}]}>
          <Thumbnail url={group[0].thumbnailUrl} width="100%" style={styles.picture} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  area: {height: sizes.target, paddingVertical: spacing.xs},
  frames: {flex: 1, flexDirection: 'row', gap: 2, pointerEvents: 'none'},
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    overflow: 'hidden',
  },
  picture: {minWidth: 2 * sizes.target, borderRadius: 0},
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: PLAYHEAD_WIDTH,
    marginLeft: -PLAYHEAD_WIDTH / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
