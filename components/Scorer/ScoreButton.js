import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing, withOpacity} from '../../constants/theme';
import {NameText} from '../Common/NameText';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

/** One side's score. The whole card is its +1 button, so that it can be hit without looking. */
export function ScoreButton({details, teamName, points, disabled, onPress}) {
  const {side, label, fill, text} = details;
  return (
    <Touchable
      aria-label={`+1 ${label}, ${teamName}, ${points}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, {backgroundColor: fill}]}>
      <View style={styles.header}>
        <NameText
          name={teamName}
          maxTitleLength={13}
          color={text}
          align="center"
          style={styles.name}
        />
      </View>
      <View style={styles.points}>
        <Text
          variant="scorer"
          color={text}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}>
          {points}
        </Text>
      </View>
      <View style={[styles.footer, styles[side], disabled && styles.disabledFooter]}>
        <Text variant="display" color={text} align="center" allowFontScaling={false}>
          +1 {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A won set disables the button, but its score stays at full strength.
  button: {flex: 1, borderRadius: radii.sheet, overflow: 'hidden', opacity: 1},
  header: {
    minHeight: 48,
    justifyContent: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  name: {textTransform: 'uppercase'},
  points: {flexGrow: 1, justifyContent: 'center'},
  footer: {flexGrow: 0.15, justifyContent: 'center', paddingVertical: spacing.md},
  home: {backgroundColor: colors.accentDeep},
  away: {backgroundColor: withOpacity(colors.background, 0.15)},
  disabledFooter: {opacity: 0.4},
});
