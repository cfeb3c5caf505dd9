/** @import {Action} from '../../services/api/schema' */
import {useCallback, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'zustand';

import {colors, spacing} from '../../constants/theme';
import {useLayoutWidth} from '../Charts/useLayoutWidth';
import {Text} from '../Common/Text';
import {ActionChip} from './ActionChip';

const VISIBLE_CHIP_COUNT = 4;
const CHIP_GAP = spacing.xs;

/** A touch is current from this long before its contact, so that its approach is seen. */
const ACTION_LEAD_MS = 400;

/** @param {Action} action */
function describeAction({passRating, speedKmh, contactHeightMeters, isFreeBall, isFlagged}) {
  return [
    isFreeBall && 'Free ball',
    passRating !== null && `Pass rated ${passRating} of 3`,
    speedKmh !== null && `≈ ${Math.round(speedKmh)} km/h`,
    contactHeightMeters !== null && `≈ ${contactHeightMeters.toFixed(1)} m high`,
    isFlagged && 'Not sure',
  ]
    .filter(Boolean)
    .join(' · ');
}

/**
 * The touches of one rally, above `children`, its buttons. The touch on screen is highlighted and
 * scrolled into view.
 */
export function ActionStrip({actions, playback, onPlayFrom, children}) {
  const currentIndex = useStore(playback.store, ({positionMs}) =>
    actions.findLastIndex(action => action.tMs - ACTION_LEAD_MS <= positionMs),
  );
  const [width, handleLayout] = useLayoutWidth();
  const scrollView = useRef(null);
  const animated = !useReducedMotion();
  // Part of a further chip shows that the strip scrolls.
  const visibleCount = VISIBLE_CHIP_COUNT - (actions.length > VISIBLE_CHIP_COUNT ? 0.4 : 0);
  const chipStride = (width + CHIP_GAP) / visibleCount;
  const playAction = useCallback(action => onPlayFrom(action.tMs - ACTION_LEAD_MS), [onPlayFrom]);

  useEffect(() => {
    scrollView.current.scrollTo({x: Math.max(0, currentIndex - 2) * chipStride, animated});
  }, [currentIndex, chipStride, animated]);

  return (
    <View onLayout={handleLayout}>
      <ScrollView
        ref={scrollView}
        horizontal
        nestedScrollEnabled
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {actions.map((action, index) => (
          <ActionChip
            key={action.id}
            action={action}
            isSelected={index === currentIndex}
            width={Math.max(0, chipStride - CHIP_GAP)}
            onSelect={playAction}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        {actions.some(describeAction) && (
          <Text
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={2}
            style={styles.caption}>
            {(currentIndex >= 0 && describeAction(actions[currentIndex])) ||
              `Touch ${Math.max(0, currentIndex) + 1} of ${actions.length}`}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {gap: CHIP_GAP},
  footer: {
    minHeight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  caption: {flex: 1, paddingVertical: spacing.xs},
});
