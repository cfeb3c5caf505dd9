import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {TabBar, TabView} from 'react-native-tab-view';

import {colors, fonts, radii, sizes, spacing} from '../../constants/theme';
import {Text} from './Text';

const MAX_FIXED_TAB_COUNT = 4;
const TAB_OPTIONS = {label: props => <TabLabel {...props} />};

/** Swipeable `tabs` (`{key, title, badge?}`). `renderTab(key)` is first called when a tab is opened. */
export function TopTabs({tabs, activeKey, onChange, renderTab, ...tabViewProps}) {
  const {width, fontScale} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const activeIndex = tabs.findIndex(tab => tab.key === activeKey);
  // Enlarged text leaves room for one tab fewer.
  const isScrollable = tabs.length > MAX_FIXED_TAB_COUNT - (fontScale > 1 ? 1 : 0);
  return (
    <TabView
      lazy
      navigationState={{index: Math.max(0, activeIndex), routes: tabs}}
      onIndexChange={index => onChange(tabs[index].key)}
      initialLayout={{width}}
      animationEnabled={!isMotionReduced}
      commonOptions={TAB_OPTIONS}
      renderScene={({route}) => renderTab(route.key)}
      renderTabBar={tabBarProps => (
        <TabBar
          {...tabBarProps}
          scrollEnabled={isScrollable}
          activeColor={colors.textPrimary}
          inactiveColor={colors.textMuted}
          pressColor={colors.control}
          pressOpacity={0.65}
          style={styles.bar}
          tabStyle={[styles.tab, isScrollable && styles.scrollableTab]}
          indicatorStyle={styles.indicator}
        />
      )}
      {...tabViewProps}
    />
  );
}

function TabLabel({route, color}) {
  return (
    <View style={styles.label}>
      <Text variant="tab" color={color} numberOfLines={1}>
        {route.title}
      </Text>
      {Boolean(route.badge) && (
        <View style={styles.badge}>
          <Text variant="label" color={colors.background} style={styles.badgeText}>
            {route.badge}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: 'transparent',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    elevation: 0,
  },
  tab: {minHeight: sizes.target, paddingHorizontal: spacing.xs},
  scrollableTab: {width: 'auto', paddingHorizontal: 14},
  indicator: {
    width: 44,
    height: 3,
    marginHorizontal: 'auto',
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
  label: {flexDirection: 'row', alignItems: 'center', gap: 6},
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.warning,
  },
  badgeText: {fontFamily: fonts.condensedBold, letterSpacing: 0},
});
