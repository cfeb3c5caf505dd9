import {JerseyBadge} from '../Common/JerseyBadge';

/** The shirt of `participant`, who plays for `side`. */
export function ParticipantBadge({participant, side = 'home', size}) {
  return (
    <JerseyBadge
      jersey={participant.jersey}
      side={side}
      isLibero={participant.position === 'L'}
      isUnassigned={side === 'home' && participant.kind !== 'roster'}
      size={size}
    />
  );
}
