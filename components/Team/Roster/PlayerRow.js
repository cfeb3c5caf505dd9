import {POSITION_LABELS} from '../../../constants/volleyball';
import {ChoiceRow} from '../../Common/ChoiceRow';
import {JerseyBadge} from '../../Common/JerseyBadge';
import {ListRow} from '../../Common/ListRow';

/** A player's shirt, name and position. With `isSelected` defined, it is a `ChoiceRow`. */
export function PlayerRow({
  player,
  subtitle = player.position !== 'other' && POSITION_LABELS[player.position],
  ...rowProps
}) {
  const Row = rowProps.isSelected === undefined ? ListRow : ChoiceRow;
  return (
    <Row
      leading={<JerseyBadge jersey={player.jersey} isLibero={player.position === 'L'} />}
      title={player.name}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}
