import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../../constants/theme';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {Text} from '../../Common/Text';
import {getTeamOptions} from '../reviewFormats';

const LABEL = 'Point to';

export function WinnerPicker({match, value, onChange}) {
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="label" color={colors.textMuted}>
        {LABEL}
      </Text>
      <SegmentedControl
        label={LABEL}
        options={getTeamOptions(match)}
        value={value}
        onChange={onChange}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  control: {flex: 1},
});
