import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {ProgressBar} from '../Common/ProgressBar';
import {StatusBadge} from '../Common/StatusBadge';
import {Text} from '../Common/Text';

/** The top of a status panel. `progress` (0–1) adds a percentage and a bar. */
export function StatusHeading({status, title, message, progress = null}) {
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <StatusBadge status={status} />
          <Text role="heading" variant={progress === null ? 'display' : 'stat'}>
            {title}
          </Text>
        </View>
        {progress !== null && (
          <Text variant="score">
            {Math.floor(progress * 100)}
            <Text variant="stat" color={colors.textMuted}>
              %
            </Text>
          </Text>
        )}
      </View>
      {progress !== null && <ProgressBar progress={progress} label={title} />}
      {Boolean(message) && <Text color={colors.textSecondary}>{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  titles: {flex: 1, alignItems: 'flex-start', gap: spacing.sm},
});
