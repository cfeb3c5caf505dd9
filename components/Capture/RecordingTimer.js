import {StyleSheet} from 'react-native';

import {colors} from '../../constants/theme';
import {formatDuration} from '../Common/formatting';
import {StatusBadge} from '../Common/StatusBadge';
import {Text} from '../Common/Text';
import {OverlayPill} from './OverlayPill';

export function RecordingTimer({state, isLive, durationMs}) {
  return (
    <OverlayPill>
      {state === 'capturing' && (
        <StatusBadge
          status="live"
          label={isLive ? 'Live' : 'Rec'}
          style={[styles.badge, !isLive && styles.recordingBadge]}
        />
      )}
      {state === 'interrupted' && <StatusBadge status="paused" style={styles.badge} />}
      <Text role="timer" variant="title" style={styles.time}>
        {formatDuration(durationMs / 1000)}
      </Text>
    </OverlayPill>
  );
}

const styles = StyleSheet.create({
  badge: {alignSelf: 'center', marginLeft: -4},
  recordingBadge: {backgroundColor: colors.control},
  time: {fontVariant: ['tabular-nums']},
});
