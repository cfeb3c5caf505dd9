import {useEffect, useEffectEvent} from 'react';
import {KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector, GestureHandlerRootView, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {colors, durations, radii, spacing} from '../../constants/theme';
import {OverlayModal} from './OverlayModal';
import {Text} from './Text';

const SLIDE_DISTANCE = 240;
const DISMISS_DRAG_DISTANCE = 80;
const SLIDE_TIMING = {duration: durations.sheet, easing: Easing.out(Easing.cubic)};

/**
 * A modal sheet. The backdrop, a downward drag and Android's back button call `onClose`.
 * `onHidden` runs once the sheet has left the screen: iOS cannot present another modal earlier.
 * `children` are mounted only while the sheet is on screen.
 */
export function BottomSheet({isVisible, title, onClose, onHidden, children}) {
  const insets = useSafeAreaInsets();
  return (
    <OverlayModal isVisible={isVisible} label={title} onClose={onClose}>
      {/* A modal is a separate native root, so its gestures need a root view of their own. */}
      <GestureHandlerRootView style={[styles.backdrop, {paddingTop: insets.top + spacing.lg}]}>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <SheetPanel isVisible={isVisible} title={title} onClose={onClose} onHidden={onHidden}>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
              {children}
            </ScrollView>
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </OverlayModal>
  );
}

function SheetPanel({isVisible, title, onClose, onHidden, children}) {
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({transform: [{translateY: offsetY.get()}]}));
  useEffect(() => {
    offsetY.set(withTiming(isVisible ? 0 : SLIDE_DISTANCE, SLIDE_TIMING));
  }, [isVisible, offsetY]);

  // Modal's onDismiss is iOS only, but both platforms unmount the children after the dismissal.
  const notifyHidden = useEffectEvent(() => onHidden?.());
  useEffect(() => () => notifyHidden(), []);

  const dragGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (onClose && event.translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, !isVisible && styles.closing, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          {Boolean(title) && (
            <Text role="heading" variant="stat">
              {title}
            </Text>
          )}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  container: {flex: 1, justifyContent: 'flex-end'},
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // A second tap during the exit animation would submit again.
  closing: {pointerEvents: 'none'},
  header: {gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter},
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  content: {gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.gutter},
});
