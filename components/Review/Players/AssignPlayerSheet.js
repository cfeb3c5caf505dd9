import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../../constants/theme';
import {corrections} from '../../../services/api/review';
import {Text} from '../../Common/Text';
import {TextLink} from '../../Common/TextLink';
import {showErrorToast} from '../../Common/Toast';
import {useSheet} from '../../Common/useSheet';
import {formatTouchCount} from '../../Stats/statFormats';
import {PlayerSheet} from '../../Team/Roster/PlayerSheet';
import {CorrectionButton} from '../CorrectionButton';
import {CorrectionError} from '../CorrectionError';
import {sumTouchCounts} from '../reviewFormats';
import {useCorrection} from '../useCorrection';
import {ParticipantsSheet} from './ParticipantsSheet';
import {PlayerGrid} from './PlayerGrid';
import {PortraitStrip} from './PortraitStrip';

function createAssignment(matchId, {jerseyDetected, clusterId}, playerId) {
  return clusterId
    ? corrections.nameCluster(matchId, clusterId, playerId)
    : corrections.assignJersey(matchId, jerseyDetected, playerId);
}

/** Gives every touch of `detected`, a number or an unnamed group, to an existing or a new player. */
export function AssignPlayerSheet({match, detected, isVisible, onClose}) {
  const correction = useCorrection(match.id);
  const rosterSheet = useSheet();
  const isAddingPlayer = useRef(false);

  function startAddingPlayer() {
    isAddingPlayer.current = true;
    onClose();
  }

  function handleHidden() {
    if (isAddingPlayer.current) {
      isAddingPlayer.current = false;
      rosterSheet.open();
    }
  }

  function assignNewPlayer(player) {
    correction.sendRequest(createAssignment(match.id, detected, player.id), {
      onError: error => showErrorToast(error.message),
    });
  }

  return (
    <>
      <ParticipantsSheet
        matchId={match.id}
        title={`Who is ${detected.clusterId ? detected.player.name : `#${detected.jerseyDetected}`}?`}
        isVisible={isVisible}
        onClose={onClose}
        onHidden={handleHidden}>
        {({roster}) => (
          <AssignmentChoices
            matchId={match.id}
            detected={detected}
            roster={roster}
            onAddPlayer={startAddingPlayer}
            onDone={onClose}
          />
        )}
      </ParticipantsSheet>
      <PlayerSheet
        {...rosterSheet.props}
        team={{id: match.teamId, discipline: match.discipline}}
        initialJersey={detected.jerseyDetected}
        onAdded={assignNewPlayer}
      />
    </>
  );
}

function AssignmentChoices({matchId, detected, roster, onAddPlayer, onDone}) {
  const correction = useCorrection(matchId);
  const createRequest = playerId => createAssignment(matchId, detected, playerId);
  const {player, jerseyDetected, clusterId} = detected;
  const touchCount = formatTouchCount(sumTouchCounts(detected.touchCounts));

  return (
    <>
      <Text color={colors.textSecondary}>
        {roster.length > 0
          ? `${touchCount} will move to the player you tap.`
          : `Your roster is empty. Add this player to give them ${touchCount}.`}
      </Text>
      <PortraitStrip urls={detected.portraitUrls} />
      <PlayerGrid
        participants={roster}
        selectedKeys={[player.key]}
        pendingKey={roster.find(({playerId}) => correction.isSending(createRequest(playerId)))?.key}
        disabled={correction.isDisabled}
        onSelect={({playerId}) =>
          correction.sendRequest(createRequest(playerId), {onSuccess: onDone})
        }
      />
      <CorrectionError correction={correction} />
      <View style={styles.links}>
        <TextLink
          label={
            player.kind === 'jersey' ? `Add #${jerseyDetected} to the roster` : 'Add a new player'
          }
          disabled={correction.isDisabled}
          onPress={onAddPlayer}
        />
        {!clusterId && (
          <CorrectionButton
            correction={correction}
            request={createRequest(null)}
            label="Leave unassigned"
            variant="text"
            isCompact
            onSuccess={onDone}
            style={styles.link}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  link: {paddingHorizontal: 0},
});
