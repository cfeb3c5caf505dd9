import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

export function ShutterButton({label, isRecording, ...touchableProps}) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <View style={[styles.ring, isRecording && styles.recordingRing]}>
        <View style={[styles.disc, isRecording && styles.recordingDisc]}>
          {isRecording && <View style={styles.stopMark} />}
        </View>
      </View>
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', gap: spacing.sm},
  ring: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.textPrimary,
  },
  recordingRing: {padding: 0, borderColor: colors.live},
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.live,
  },
  recordingDisc: {backgroundColor: colors.textPrimary},
  stopMark: {width: 26, height: 26, borderRadius: radii.badge, backgroundColor: colors.background},
});
