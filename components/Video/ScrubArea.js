import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {clamp} from 'react-native-reanimated';

import {useLayoutWidth} from '../Charts/useLayoutWidth';
import {getSliderProps} from './getSliderProps';

/**
 * A horizontal slider surface. A drag calls `onDrag(fraction)`; a tap or the end of a drag calls
 * `onRelease(fraction)`; a screen reader calls `onStep(1)` or `onStep(-1)`.
 */
export function ScrubArea({label, valueText, onDrag, onRelease, onStep, style, children}) {
  const [width, handleLayout] = useLayoutWidth();
  const getFraction = event => clamp(event.x / width, 0, 1);
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-4, 4],
      onUpdate: event => onDrag(getFraction(event)),
      onDeactivate: event => onRelease(getFraction(event)),
    }),
    useTapGesture({runOnJS: true, onActivate: event => onRelease(getFraction(event))}),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View {...getSliderProps({label, valueText, onStep})} onLayout={handleLayout} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
