import {StyleSheet} from 'react-native';

import {colors, sizes, spacing} from '../../constants/theme';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

/** One quiet line that leads to something about the match that needs attention. */
export function NoticeLine({icon, text, onPress}) {
  return (
    <Touchable onPress={onPress} style={styles.line}>
      <Icon name={icon} size={18} color={colors.warning} />
      <Text variant="caption" color={colors.textSecondary} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-right" size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
