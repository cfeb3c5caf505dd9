import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Card} from '../Common/Card';
import {Text} from '../Common/Text';

export function InsightCard({figure, title, detail}) {
  return (
    <Card accessible variant="feature" style={styles.card}>
      <Text variant="display" color={colors.accentText}>
        {figure}
      </Text>
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color={colors.textMuted}>
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  text: {flex: 1},
});
