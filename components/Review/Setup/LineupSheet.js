import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../../constants/theme';
import {corrections} from '../../../services/api/review';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {Text} from '../../Common/Text';
import {ChoiceTile, TileGrid} from '../ChoiceTile';
import {CorrectionButton} from '../CorrectionButton';
import {CorrectionError} from '../CorrectionError';
import {ParticipantsSheet} from '../Players/ParticipantsSheet';
import {PlayerGrid} from '../Players/PlayerGrid';
import {useCorrection} from '../useCorrection';

// The front row, then the back row, as a team that faces the net stands.
const COURT_POSITIONS = [4, 3, 2, 5, 6, 1];
const EMPTY_LINEUP = COURT_POSITIONS.map(() => null);

/** Enters the starting six of one set. `lineups` are those that have been entered. */
export function LineupSheet({match, lineups, ...sheetProps}) {
  return (
    <ParticipantsSheet {...sheetProps} matchId={match.id} title="Starting line-up">
      {({roster}) =>
        roster.length < COURT_POSITIONS.length ? (
          <Text color={colors.textSecondary}>
            A line-up needs six players. Add them to the roster on the Team tab first.
          </Text>
        ) : (
          <LineupFields
            match={match}
            lineups={lineups}
            roster={roster}
            onDone={sheetProps.onClose}
          />
        )
      }
    </ParticipantsSheet>
  );
}

function LineupFields({match, lineups, roster, onDone}) {
  const correction = useCorrection(match.id);
  const [setNo, setSetNo] = useState(match.sets[0].setNo);
  const [draftsBySetNo, setDraftsBySetNo] = useState(() =>
    Object.fromEntries(lineups.map(lineup => [lineup.setNo, lineup.playerIds])),
  );
  const playerIds = draftsBySetNo[setNo] ?? EMPTY_LINEUP;
  const emptyIndex = playerIds.indexOf(null);

  function setPlayerAt(changedIndex, playerId) {
    const draft = playerIds.map((id, index) => (index === changedIndex ? playerId : id));
    setDraftsBySetNo({...draftsBySetNo, [setNo]: draft});
  }

  function togglePlayer({playerId}) {
    if (playerIds.includes(playerId)) {
      setPlayerAt(playerIds.indexOf(playerId), null);
    } else {
      setPlayerAt(emptyIndex, playerId);
    }
  }

  function renderPosition(position) {
    const index = position - 1;
    const player = roster.find(({playerId}) => playerId === playerIds[index]);
    return (
      <ChoiceTile
        key={position}
        label={player?.label ?? 'Empty'}
        aria-label={`Position ${position}: ${player ? `remove ${player.name}` : 'empty'}`}
        columnCount={3}
        isSelected={index === emptyIndex}
        onPress={() => setPlayerAt(index, null)}>
        <Text variant="label" color={colors.textMuted}>
          Position {position}
        </Text>
      </ChoiceTile>
    );
  }

  return (
    <>
      {match.sets.length > 1 && (
        <SegmentedControl
          label="Set"
          options={match.sets.map(set => ({value: set.setNo, label: `Set ${set.setNo}`}))}
          value={setNo}
          onChange={setSetNo}
        />
      )}
      <View style={styles.court}>
        <TileGrid>{COURT_POSITIONS.map(renderPosition)}</TileGrid>
      </View>
      <Text variant="caption" color={colors.textSecondary}>
        Tap your six starters in order, from position 1. Leave out the libero.
      </Text>
      <PlayerGrid
        role="checkbox"
        participants={roster}
        selectedKeys={playerIds}
        onSelect={togglePlayer}
      />
      <CorrectionError correction={correction} />
      <CorrectionButton
        correction={correction}
        request={corrections.setLineup(match.id, setNo, playerIds)}
        label={`Save set ${setNo} line-up`}
        disabled={emptyIndex !== -1}
        onSuccess={onDone}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The thick top border is the net.
  court: {
    padding: spacing.sm,
    borderTopWidth: 3,
    borderTopColor: colors.textPrimary,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.accentDark,
  },
});
