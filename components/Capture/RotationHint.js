import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import {colors, scaleSize} from '../../constants/theme';
import {Button} from '../Common/Button';
import {CourtIllustration} from '../Common/CourtIllustration';
import {StateView} from '../Common/StateView';

const SIZE = scaleSize(250);

/** `onRotate` turns the screen for a phone whose rotation is locked. */
export function RotationHint({onRotate}) {
  const illustration = (
    <View style={styles.illustration}>
      <Svg viewBox="0 0 240 240" fill="none" strokeLinecap="round" style={StyleSheet.absoluteFill}>
        <Rect
          x={62}
          y={4}
          width={116}
          height={232}
          rx={20}
          stroke={colors.borderStrong}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <Rect
          x={4}
          y={62}
          width={232}
          height={116}
          rx={20}
          stroke={colors.textPrimary}
          strokeWidth={2.5}
          fill={colors.barBackground}
        />
        <Path
          d="M188 12Q222 14 224 50M216 42L224 51L232 42"
          stroke={colors.accentText}
          strokeWidth={2.5}
        />
      </Svg>
      <CourtIllustration width="76%" />
    </View>
  );
  return (
    <StateView
      illustration={illustration}
      title="Turn your phone sideways"
      message="Landscape fits the whole court. Stand behind the end line, as high up as you can.">
      <Button
        label="Screen won’t turn? Rotate it"
        icon="screen-rotation"
        variant="text"
        onPress={onRotate}
      />
    </StateView>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 16,
  },
});
