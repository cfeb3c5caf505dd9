import {StyleSheet, View} from 'react-native';

import {Icon} from '../components/Common/Icon';
import {PermissionGate} from '../components/Common/PermissionGate';
import {Text} from '../components/Common/Text';
import {Touchable} from '../components/Common/Touchable';
import {useActiveTeam} from '../components/Team/useActiveTeam';
import {PERMISSIONS} from '../constants/permissions';
import {colors, radii, sizes} from '../constants/theme';

const TAB_ICONS = {
  Home: 'home-variant',
  Library: 'play-box-multiple',
  Team: 'account-group',
  Profile: 'account-circle',
};

/** The four tabs, with New match in the middle for users who may film the active team. */
export function TabBar({state, navigation, insets}) {
  const team = useActiveTeam();

  function selectTab(route) {
    // useScrollToTop listens for this event.
    navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    navigation.navigate(route.name, route.params);
  }

  const tabs = state.routes.map((route, index) => {
    const isFocused = index === state.index;
    const color = isFocused ? colors.textPrimary : colors.textMuted;
    const icon = TAB_ICONS[route.name];
    return (
      <TabBarItem
        key={route.key}
        role="tab"
        aria-selected={isFocused}
        label={route.name}
        color={color}
        onPress={() => selectTab(route)}>
        <Icon name={isFocused ? icon : `${icon}-outline`} size={26} color={color} />
      </TabBarItem>
    );
  });

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.slice(0, 2)}
      <PermissionGate team={team} permission={PERMISSIONS.captureVideo}>
        <TabBarItem
          label="New match"
          color={colors.textMuted}
          iconStyle={styles.newMatchIcon}
          onPress={() => navigation.navigate('NewMatch', {teamId: team.id})}>
          <Icon name="video-plus" />
        </TabBarItem>
      </PermissionGate>
      {tabs.slice(2)}
    </View>
  );
}

function TabBarItem({label, color, iconStyle, children, ...touchableProps}) {
  return (
    <Touchable aria-label={label} style={styles.item} {...touchableProps}>
      <View style={[styles.icon, iconStyle]}>{children}</View>
      <Text variant="tabBarLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.barBackground,
  },
  item: {flex: 1, minHeight: sizes.control, alignItems: 'center', gap: 3, paddingVertical: 7},
  icon: {width: 48, height: 30, alignItems: 'center', justifyContent: 'center'},
  newMatchIcon: {borderRadius: radii.thumbnail, backgroundColor: colors.accentFill},
});
