import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {PlayButton} from './PlayButton';

/** The row over a docked player, whose picture is `pictureWidth` wide. */
export function DockedControls({playback, moment, pictureWidth, onExpand}) {
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Expand video: ${moment.title}`}
        onPress={onExpand}
        style={[styles.titles, {paddingLeft: pictureWidth + spacing.md}]}>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {moment.title}
        </Text>
        <Text
          variant="caption"
          color={colors.textMuted}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}>
          {moment.subtitle}
        </Text>
      </Touchable>
      <PlayButton playback={playback} />
      <IconButton icon="skip-next" label="Next" disabled={!moment.onNext} onPress={moment.onNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titles: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
});
