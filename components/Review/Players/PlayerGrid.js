import {ActivityIndicator, StyleSheet} from 'react-native';

import {colors} from '../../../constants/theme';
import {ParticipantBadge} from '../../Stats/ParticipantBadge';
import {ChoiceTile, TileGrid} from '../ChoiceTile';

const BADGE_SIZE = 34;

/** `participants` of one side as shirts to tap. The one with `pendingKey` shows a spinner. */
export function PlayerGrid({
  participants,
  side = 'home',
  role = 'radio',
  selectedKeys,
  pendingKey,
  disabled,
  onSelect,
}) {
  return (
    <TileGrid role={role === 'radio' ? 'radiogroup' : 'group'} aria-label="Player">
      {participants.map(participant => {
        const {key, kind, name, shortName} = participant;
        const isSelected = selectedKeys.includes(key) || key === pendingKey;
        return (
          <ChoiceTile
            key={key}
            role={role}
            aria-label={name}
            aria-checked={isSelected}
            label={kind === 'jersey' ? '' : shortName}
            columnCount={4}
            isSelected={isSelected}
            disabled={disabled}
            onPress={() => onSelect(participant)}>
            {key === pendingKey ? (
              <ActivityIndicator color={colors.textPrimary} style={styles.spinner} />
            ) : (
              <ParticipantBadge participant={participant} side={side} size={BADGE_SIZE} />
            )}
          </ChoiceTile>
        );
      })}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  spinner: {height: BADGE_SIZE},
});
