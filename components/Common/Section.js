import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {SectionHeader} from './SectionHeader';

/** A `SectionHeader` above its content. */
export function Section({children, ...headerProps}) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
});
