import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {Avatar} from './Avatar';
import {Text} from './Text';

export function PersonHeader({name, email}) {
  return (
    <View style={styles.header}>
      <View style={styles.ring}>
        <Avatar name={name} size={76} />
      </View>
      <Text role="heading" variant="stat" align="center" style={styles.text}>
        {name}
      </Text>
      <Text color={colors.textMuted} align="center" selectable style={styles.text}>
        {email}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', marginBottom: spacing.sm},
  ring: {
    marginBottom: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  text: {alignSelf: 'stretch'},
});
