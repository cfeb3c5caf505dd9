import {StyleSheet, View} from 'react-native';
import {Circle, Path} from 'react-native-svg';

import {colors, radii, sizes, spacing} from '../../../constants/theme';
import {useLayoutWidth} from '../../Charts/useLayoutWidth';
import {IconButton} from '../../Common/IconButton';
import {fitFrame} from '../frameGeometry';
import {CourtCanvas} from './CourtCanvas';
import {centerFrame} from './courtPoints';

const MAGNIFIED_BOUNDS = {width: 1400, height: 1400};
const MAX_HEIGHT = 200;
const NUDGE_DISTANCE = 3;
const PAD_WIDTH = 3 * sizes.target;

/** A close-up that follows the selected point, beside buttons that nudge it. */
export function CourtMagnifier({frame, points, selectedIndex, onMove}) {
  const [rowWidth, handleLayout] = useLayoutWidth();
  const width = Math.max(0, rowWidth - PAD_WIDTH - spacing.md);
  const viewport = {width, height: Math.min(MAX_HEIGHT, 0.75 * width)};
  const size = fitFrame(frame, MAGNIFIED_BOUNDS);
  const center = {cx: viewport.width / 2, cy: viewport.height / 2};

  function renderNudgeButton(direction, x, y) {
    const delta = [(x * NUDGE_DISTANCE) / size.width, (y * NUDGE_DISTANCE) / size.height];
    return (
      <IconButton
        icon={`arrow-${direction}`}
        label={`Move ${direction}`}
        variant="filled"
        size={20}
        onPress={() => onMove(delta)}
      />
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.row}>
      <CourtCanvas
        frame={frame}
        points={points}
        viewport={viewport}
        rectangle={centerFrame(size, points[selectedIndex], viewport)}
        label="Magnifier"
        // The picture follows the finger, so the point moves the other way.
        onDrag={([deltaX, deltaY]) => onMove([-deltaX, -deltaY])}
        style={styles.lens}>
        <Circle {...center} r={14} fill="none" stroke={colors.background} strokeWidth={4} />
        <Circle {...center} r={14} fill="none" stroke={colors.textPrimary} strokeWidth={2} />
        <Path
          d={`M${center.cx - 6} ${center.cy}h12M${center.cx} ${center.cy - 6}v12`}
          stroke={colors.background}
          strokeWidth={1.5}
        />
      </CourtCanvas>
      <View style={styles.pad}>
        {renderNudgeButton('up', 0, -1)}
        <View style={styles.padRow}>
          {renderNudgeButton('left', -1, 0)}
          {renderNudgeButton('right', 1, 0)}
        </View>
        {renderNudgeButton('down', 0, 1)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lens: {borderRadius: radii.card},
  pad: {width: PAD_WIDTH, alignItems: 'center'},
  padRow: {flexDirection: 'row', gap: sizes.target},
});
