import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {ShutterButton} from './ShutterButton';

const START_LABELS = {record: 'Record', live: 'Go Live'};

/** The column of buttons beside the camera's picture. */
export function CaptureControls({
  kind,
  isStarted,
  canStart,
  isMuted,
  onShowScorerCode,
  onPressShutter,
  onToggleSound,
}) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.column, {marginRight: insets.right}]}>
      <CaptionedButton icon="qrcode" label="Show scorer QR" onPress={onShowScorerCode} />
      <ShutterButton
        label={isStarted ? 'Stop' : START_LABELS[kind]}
        isRecording={isStarted}
        disabled={!isStarted && !canStart}
        onPress={onPressShutter}
      />
      {/* Changing the microphone reconfigures the iOS camera, which would end the open file. */}
      <CaptionedButton
        icon={isMuted ? 'microphone-off' : 'microphone'}
        label={isMuted ? 'Sound off' : 'Sound on'}
        disabled={isStarted}
        onPress={onToggleSound}
      />
    </View>
  );
}

function CaptionedButton({icon, label, ...touchableProps}) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <View style={styles.disc}>
        <Icon name={icon} size={22} />
      </View>
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    width: 116,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xl,
  },
  button: {alignItems: 'center', gap: spacing.xs},
  disc: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
