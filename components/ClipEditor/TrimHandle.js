import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {colors, radii, sizes} from '../../constants/theme';
import {formatDuration} from '../Common/formatting';
import {Icon} from '../Common/Icon';
import {getSliderProps} from '../Video/getSliderProps';

const GRIP_WIDTH = 20;
const STEP_MS = 1000;

/** One end of a TrimBar, at `x`. It lies outside the selection, so that the two never overlap. */
export function TrimHandle({isStart, timeMs, x, pointsPerMs, onMove, onRelease}) {
  const originMs = useRef(timeMs);
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-2, 2],
    onBegin: () => {
      originMs.current = timeMs;
    },
    onUpdate: event => onMove(originMs.current + event.translationX / pointsPerMs),
    onDeactivate: () => onRelease(),
  });

  function moveByStep(step) {
    onMove(timeMs + step * STEP_MS);
    onRelease();
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getSliderProps({
          label: isStart ? 'Clip start' : 'Clip end',
          valueText: formatDuration(timeMs / 1000),
          onStep: moveByStep,
        })}
        style={[styles.target, {left: isStart ? x - sizes.target : x}]}>
        <View style={[styles.grip, isStart ? styles.startGrip : styles.endGrip]}>
          <Icon
            name={isStart ? 'chevron-left' : 'chevron-right'}
            size={GRIP_WIDTH}
            color={colors.background}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {position: 'absolute', width: sizes.target, height: '100%'},
  grip: {flex: 1, width: GRIP_WIDTH, justifyContent: 'center', backgroundColor: colors.accent},
  startGrip: {
    alignSelf: 'flex-end',
    borderTopLeftRadius: radii.thumbnail,
    borderBottomLeftRadius: radii.thumbnail,
  },
  endGrip: {borderTopRightRadius: radii.thumbnail, borderBottomRightRadius: radii.thumbnail},
});
