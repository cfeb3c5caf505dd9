import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

const MAX_SCALE = 3;

/** Zooms `children` from 1× to 3× around the pinch, and pans them while zoomed. */
export function PinchZoomView({onTap, children}) {
  const size = useSharedValue({width: 1, height: 1});
  // x and y are offsets in fractions of the view, so they stay valid when the view is resized.
  const zoom = useSharedValue({scale: 1, x: 0, y: 0});

  function setZoom(scale, x, y) {
    'worklet';
    const maxOffset = (scale - 1) / 2;
    zoom.set({scale, x: clamp(x, -maxOffset, maxOffset), y: clamp(y, -maxOffset, maxOffset)});
  }

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const {scale, x, y} = zoom.get();
      const nextScale = clamp(scale * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale;
      const centerX = focalX / size.get().width - 0.5;
      const centerY = focalY / size.get().height - 0.5;
      setZoom(nextScale, centerX + (x - centerX) * ratio, centerY + (y - centerY) * ratio);
    },
  });
  const isZoomed = useDerivedValue(() => zoom.get().scale > 1);
  const pan = usePanGesture({
    // At 1×, a drag belongs to an enclosing scroll view.
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {scale, x, y} = zoom.get();
      setZoom(scale, x + changeX / size.get().width, y + changeY / size.get().height);
    },
  });
  const tap = useTapGesture({runOnJS: true, onActivate: onTap});
  const gesture = useCompetingGestures(useSimultaneousGestures(pinch, pan), tap);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: zoom.get().x * size.get().width},
      {translateY: zoom.get().y * size.get().height},
      {scale: zoom.get().scale},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={({nativeEvent}) => size.set(nativeEvent.layout)} style={styles.frame}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', height: '100%', overflow: 'hidden'},
  content: {flex: 1, pointerEvents: 'none'},
});
