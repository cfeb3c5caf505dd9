import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {TextLink} from '../Common/TextLink';

export function MomentToolbar({onReplay, onOpenMatch}) {
  return (
    <View style={styles.toolbar}>
      <TextLink label="Watch again" icon="replay" onPress={onReplay} />
      <TextLink label="Open match" onPress={onOpenMatch} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.barBackground,
  },
});
