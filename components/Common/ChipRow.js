import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';

/** A full-width row of chips that scrolls sideways and supplies its own gutter. */
export function ChipRow({style, children}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0},
  content: {alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter},
});
