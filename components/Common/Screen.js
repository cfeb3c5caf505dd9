import {LinearGradient} from 'expo-linear-gradient';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, gradients} from '../../constants/theme';
import {Footer} from './Footer';
import {ScrollContent} from './ScrollContent';

const HEADER_GRADIENT_HEIGHT = 300;

/**
 * The frame of a screen: background, safe areas and keyboard avoidance. `header` and `footer` stay
 * fixed. `isFlat` omits the gradient, for video. With `hasTabBar`, the bar owns the bottom inset.
 */
export function Screen({
  header,
  footer,
  isScrollable = false,
  isFlat = false,
  hasTabBar = false,
  onRefresh,
  contentStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {!isFlat && (
        <LinearGradient colors={gradients.header} locations={[0, 0.4, 1]} style={styles.gradient} />
      )}
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollContent onRefresh={onRefresh} contentStyle={contentStyle}>
            {children}
          </ScrollContent>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  gradient: {position: 'absolute', top: 0, left: 0, right: 0, height: HEADER_GRADIENT_HEIGHT},
  fill: {flex: 1},
});
