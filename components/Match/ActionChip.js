import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {actionStyles, colors, radii} from '../../constants/theme';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

/** One touch with its player. A flagged touch has a dashed outline. */
export const ActionChip = memo(function Chip({action, isSelected, width, onSelect}) {
  const {icon, color, label} = actionStyles[action.type];
  return (
    <Touchable
      aria-label={`${label}, ${action.player.label}${action.isFlagged ? ', not sure' : ''}`}
      aria-selected={isSelected}
      onPress={() => onSelect(action)}
      style={[
        styles.chip,
        action.isFlagged && styles.flagged,
        isSelected && styles.selected,
        {width},
      ]}>
      <View style={styles.type}>
        <Icon name={icon} color={color} size={14} />
        <Text variant="label" numberOfLines={1}>
          {label}
        </Text>
      </View>
      <Text
        variant="caption"
        color={colors.textSecondary}
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.3}>
        {action.player.label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chip: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.barBackground,
  },
  flagged: {borderColor: colors.borderStrong, borderStyle: 'dashed'},
  selected: {borderColor: colors.textPrimary, backgroundColor: colors.accentDeep},
  type: {flexDirection: 'row', alignItems: 'center', gap: 3},
});
