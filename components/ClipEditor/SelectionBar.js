import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Button} from '../Common/Button';
import {formatCount, formatDuration} from '../Common/formatting';
import {Text} from '../Common/Text';
import {sumDurationsMs} from './clipFormats';

export function SelectionBar({clips, onContinue}) {
  const isEmpty = clips.length === 0;
  return (
    <View style={styles.bar}>
      <View accessible aria-live="polite" style={styles.summary}>
        <Text variant="title">{isEmpty ? 'No clips yet' : formatCount(clips.length, 'clip')}</Text>
        <Text variant="caption" color={colors.textMuted}>
          {isEmpty ? 'Tap one to add it' : `${formatDuration(sumDurationsMs(clips) / 1000)} long`}
        </Text>
      </View>
      <Button label="Order clips" disabled={isEmpty} onPress={onContinue} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  summary: {flex: 1},
});
