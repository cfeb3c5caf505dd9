import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {clamp} from 'react-native-reanimated';

import {colors, radii, spacing} from '../../constants/theme';
import {formatDuration} from '../Common/formatting';
import {Text} from '../Common/Text';
import {locateOffset} from './clipEditing';
import {getDurationMs, sumDurationsMs} from './clipFormats';
import {ClipPreview} from './ClipPreview';
import {Filmstrip} from './Filmstrip';

/** Plays `clips` in order from their matches' videos, above a strip that seeks among them. */
export function SequencePreview({clips}) {
  const [cue, setCue] = useState(null);
  const [positionMs, setPositionMs] = useState(0);
  // Removing the playing clip stops the preview.
  const cuedIndex = clips.findIndex(clip => clip.id === cue?.clip.id);
  const isCued = cuedIndex >= 0;
  const clip = clips[Math.max(0, cuedIndex)];
  const totalMs = sumDurationsMs(clips);
  const playedMs = isCued
    ? sumDurationsMs(clips.slice(0, cuedIndex)) +
      clamp(positionMs - clip.startMs, 0, getDurationMs(clip))
    : 0;
  const timeText = `${formatDuration(playedMs / 1000)} / ${formatDuration(totalMs / 1000)}`;

  const playIndex = index => setCue(clips[index] ? {clip: clips[index]} : null);

  function holdFraction(fraction) {
    const location = locateOffset(clips, Math.round(fraction * totalMs));
    setCue({clip: location.clip, heldMs: location.positionMs});
  }

  function playFraction(fraction) {
    const location = locateOffset(clips, Math.round(fraction * totalMs));
    setCue({clip: {...location.clip, startMs: location.positionMs}});
  }

  return (
    <View style={styles.preview}>
      <ClipPreview
        clip={clip}
        cue={isCued ? cue : null}
        onStart={() => playIndex(0)}
        onPositionChange={setPositionMs}
        onEnd={() => playIndex(cuedIndex + 1)}>
        <View style={styles.time}>
          <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.timeText}>
            {timeText}
          </Text>
        </View>
      </ClipPreview>
      <Filmstrip
        clips={clips}
        playedFraction={playedMs / totalMs}
        valueText={timeText}
        onDrag={holdFraction}
        onRelease={playFraction}
        onStep={step => playIndex(cuedIndex + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {gap: spacing.sm},
  time: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  timeText: {fontVariant: ['tabular-nums']},
});
