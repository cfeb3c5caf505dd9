import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {colors, durations, fonts, scaleSize, spacing} from '../../constants/theme';
import {POSITION_LABELS} from '../../constants/volleyball';
import {JerseyBadge} from '../Common/JerseyBadge';
import {NavigationBar} from '../Common/NavigationBar';
import {Text} from '../Common/Text';
import {ShareButton} from '../Share/ShareButton';

export const JERSEY_SIZE = scaleSize(72);
const MAX_DISPLAY_NAME_LENGTH = 24;

const joinDetails = (...details) => details.filter(Boolean).join(' · ');

/** The player's shirt and name. Unless `isLarge`, they collapse into the navigation bar. */
export function PlayerHeader({player, team, isLarge}) {
  const [contentHeight, setContentHeight] = useState(JERSEY_SIZE);
  const transitionDuration = useReducedMotion() ? 0 : durations.change;
  const position = player.position !== 'other' && POSITION_LABELS[player.position];
  return (
    <>
      <NavigationBar
        title={!isLarge && player.name}
        subtitle={!isLarge && joinDetails(`#${player.jersey}`, position)}>
        <ShareButton target={{type: 'stat', player}} />
      </NavigationBar>
      <Animated.View
        aria-hidden={!isLarge}
        style={[
          styles.collapsible,
          {height: isLarge ? contentHeight : 0, transitionProperty: 'height', transitionDuration},
        ]}>
        <View
          onLayout={({nativeEvent}) => setContentHeight(nativeEvent.layout.height)}
          style={styles.content}>
          <JerseyBadge
            jersey={player.jersey}
            isLibero={player.position === 'L'}
            size={JERSEY_SIZE}
          />
          <View style={styles.titles}>
            <Text
              role="heading"
              variant={player.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
              numberOfLines={2}
              adjustsFontSizeToFit
              style={styles.name}>
              {player.name}
            </Text>
            <Text color={colors.textSecondary} numberOfLines={1} style={styles.subtitle}>
              {joinDetails(player.isArchived ? 'Past player' : position, team.name)}
            </Text>
          </View>
        </View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  collapsible: {overflow: 'hidden'},
  content: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: {flex: 1},
  // numberOfLines clips descenders to the tight line height.
  name: {paddingBottom: 3},
  subtitle: {fontFamily: fonts.mediumItalic},
});
