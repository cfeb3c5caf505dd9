import {useState} from 'react';

import {actionStyles} from '../../../constants/theme';
import {corrections} from '../../../services/api/review';
import {Icon} from '../../Common/Icon';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {ChoiceTile, TileGrid} from '../ChoiceTile';
import {CorrectionButton} from '../CorrectionButton';
import {CorrectionError} from '../CorrectionError';
import {ParticipantsSheet} from '../Players/ParticipantsSheet';
import {PlayerGrid} from '../Players/PlayerGrid';
import {getTeamOptions, OUTCOME_OPTIONS} from '../reviewFormats';
import {useCorrection} from '../useCorrection';
import {toActionUpdate, toNewAction, UNKNOWN_PLAYER} from './touchForm';

/** Changes `touch`, or adds it when it has no id. */
export function TouchSheet({match, touch, waitsForRallies, ...sheetProps}) {
  return (
    <ParticipantsSheet
      {...sheetProps}
      matchId={match.id}
      title={touch?.id ? 'Change touch' : 'Add touch'}>
      {participants => (
        <TouchFields
          match={match}
          original={touch}
          participants={participants}
          waitsForRallies={waitsForRallies}
          onDone={sheetProps.onClose}
        />
      )}
    </ParticipantsSheet>
  );
}

function TouchFields({match, original, participants, waitsForRallies, onDone}) {
  const correction = useCorrection(match.id, {waitsForRallies});
  const [edited, setEdited] = useState(original);
  const updateFields = fields => setEdited({...edited, ...fields});
  // A single touch cannot be given to an unnamed group, but it can stay with its own.
  const players = participants[edited.teamSide].filter(
    ({kind, key}) => kind !== 'unknown' && (kind !== 'cluster' || key === original.player.key),
  );

  function selectTeam(teamSide) {
    updateFields({
      teamSide,
      player: teamSide === original.teamSide ? original.player : UNKNOWN_PLAYER,
    });
  }

  return (
    <>
      <SegmentedControl
        label="Team"
        options={getTeamOptions(match)}
        value={edited.teamSide}
        onChange={selectTeam}
      />
      <PlayerGrid
        participants={[...players, UNKNOWN_PLAYER]}
        side={edited.teamSide}
        selectedKeys={[edited.player.key]}
        onSelect={player => updateFields({player})}
      />
      <TypePicker value={edited.type} onChange={type => updateFields({type})} />
      <SegmentedControl
        label="Outcome"
        options={OUTCOME_OPTIONS}
        value={edited.outcome}
        onChange={outcome => updateFields({outcome})}
      />
      <CorrectionError correction={correction} />
      <CorrectionButton
        correction={correction}
        request={
          original.id
            ? corrections.updateAction(original.id, toActionUpdate(original, edited))
            : corrections.createAction(original.rallyId, toNewAction(edited))
        }
        label="Save touch"
        onSuccess={onDone}
      />
      {original.id && (
        <CorrectionButton
          correction={correction}
          {...getAlternativeAction(match.id, original, edited)}
          isCompact
          onSuccess={onDone}
        />
      )}
    </>
  );
}

/** Offers the whole jersey once `edited` changes only the wearer of one of our numbers. */
function getAlternativeAction(matchId, original, edited) {
  const {playerId, ...otherChanges} = toActionUpdate(original, edited);
  const {id, jerseyDetected} = original;
  if (playerId && jerseyDetected !== null && Object.keys(otherChanges).length === 0) {
    return {
      label: `Give every #${jerseyDetected} touch to ${edited.player.shortName}`,
      variant: 'text',
      request: corrections.assignJersey(matchId, jerseyDetected, playerId),
    };
  }
  return {label: 'Remove touch', variant: 'dangerText', request: corrections.deleteAction(id)};
}

function TypePicker({value, onChange}) {
  const types = Object.entries(actionStyles);
  return (
    <TileGrid role="radiogroup" aria-label="Type">
      {types.map(([type, {label, icon, color}]) => (
        <ChoiceTile
          key={type}
          role="radio"
          aria-checked={type === value}
          label={label}
          columnCount={types.length}
          isSelected={type === value}
          onPress={() => onChange(type)}>
          <Icon name={icon} color={color} size={20} />
        </ChoiceTile>
      ))}
    </TileGrid>
  );
}
