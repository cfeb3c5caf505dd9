import {StyleSheet} from 'react-native';

import {actionStyles, colors, spacing} from '../../../constants/theme';
import {Icon} from '../../Common/Icon';
import {IconButton} from '../../Common/IconButton';
import {ListCard} from '../../Common/ListCard';
import {ListRow} from '../../Common/ListRow';
import {formatExactTime, formatOutcome, formatTouch} from '../reviewFormats';

const APPROACH_MS = 1200;

export function TouchList({actions, playback, onEdit}) {
  /** Plays up to the contact and stops on it, where the player is marked. */
  function playApproach({tMs}) {
    playback.playClip({startMs: tMs - APPROACH_MS, endMs: tMs}, () => {
      playback.pause();
      playback.seek(tMs);
    });
  }

  return (
    <ListCard style={styles.card}>
      {actions.length === 0 && (
        <ListRow
          title="No touches yet"
          subtitle="Stop the video on a touch, then tap Add touch. The last one is enough for a kill, an ace or an error."
        />
      )}
      {actions.map((action, index) => (
        <ListRow
          key={action.id}
          aria-label={`Change touch ${index + 1}: ${formatTouch(action)}`}
          leading={
            <Icon name={actionStyles[action.type].icon} color={actionStyles[action.type].color} />
          }
          title={formatTouch(action)}
          subtitle={[
            formatExactTime(action.tMs),
            formatOutcome(action.outcome),
            action.isFlagged && 'Not sure',
          ]
            .filter(Boolean)
            .join(' · ')}
          value={
            <Icon
              name={action.isFlagged ? 'flag' : 'pencil-outline'}
              size={18}
              color={action.isFlagged ? colors.warning : colors.textMuted}
            />
          }
          trailing={
            <IconButton
              icon="play-circle-outline"
              label={`Play touch ${index + 1}`}
              color={colors.accentText}
              onPress={() => playApproach(action)}
            />
          }
          onPress={() => onEdit(action)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: {paddingRight: spacing.sm},
});
