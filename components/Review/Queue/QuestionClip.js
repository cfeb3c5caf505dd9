import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {colors, radii, spacing} from '../../../constants/theme';
import {Icon} from '../../Common/Icon';
import {IconButton} from '../../Common/IconButton';
import {Text} from '../../Common/Text';
import {formatPercent} from '../../Stats/statFormats';
import {usePlayback} from '../../Video/usePlayback';
import {MarkedVideo, MARKER_TOLERANCE_MS} from '../MarkedVideo';

const CONTACT_HOLD_MS = 1100;

/** Loops the clip of `question`. Each loop of a touch opens on a close-up of its contact. */
export function QuestionClip({match, frame, question, isActive}) {
  const {kind, startMs, endMs, action} = question;
  const contactMs = action?.tMs;
  const playback = usePlayback(match.videoUrl);
  const isFocused = useIsFocused();
  const [pausedStartMs, setPausedStartMs] = useState(null);
  const isPaused = pausedStartMs === startMs;
  const isLooping = isActive && isFocused && !isPaused;
  const isPlaying = useStore(playback.store, state => state.isPlaying);
  const isAtContact = useStore(
    playback.store,
    ({positionMs}) => Math.abs(positionMs - contactMs) <= MARKER_TOLERANCE_MS,
  );

  useEffect(() => {
    let timer;
    function startLoop() {
      playback.pause();
      playback.seek(contactMs ?? startMs);
      if (isLooping) {
        const holdMs = contactMs === undefined ? 0 : CONTACT_HOLD_MS;
        timer = setTimeout(() => playback.playClip({startMs, endMs}, startLoop), holdMs);
      }
    }
    playback.setMuted(true);
    startLoop();
    return () => {
      clearTimeout(timer);
      playback.clearClip();
    };
  }, [playback, startMs, endMs, contactMs, isLooping]);

  return (
    <MarkedVideo
      playback={playback}
      videoUrl={match.videoUrl}
      frame={frame}
      playerBox={action?.playerBox}
      isMarkerDimmed={!isAtContact}
      // Judging how a rally ended needs the whole court.
      isZoomed={kind === 'touch' || (isAtContact && !isPlaying)}>
      {action?.isFlagged && (
        <View style={styles.confidence}>
          <Icon name="flag" size={14} color={colors.warning} />
          <Text variant="label" color={colors.warning}>
            {formatPercent(action.confidence)} sure
          </Text>
        </View>
      )}
      <IconButton
        icon={isPaused ? 'replay' : 'pause'}
        label={isPaused ? 'Replay clip' : 'Pause clip'}
        variant="overlay"
        onPress={() => setPausedStartMs(isPaused ? null : startMs)}
        style={styles.toggle}
      />
    </MarkedVideo>
  );
}

const styles = StyleSheet.create({
  confidence: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
  },
  toggle: {position: 'absolute', right: spacing.sm, bottom: spacing.sm},
});
