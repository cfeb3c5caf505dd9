import {ListCard} from '../../Common/ListCard';
import {PlayerRow} from './PlayerRow';

/** Selects any number of `players`, or with `isSingle` at most one. `onChange` receives their ids. */
export function PlayerPicker({players, selectedIds, isSingle = false, onChange}) {
  function togglePlayer(playerId) {
    if (selectedIds.includes(playerId)) {
      onChange(selectedIds.filter(id => id !== playerId));
    } else {
      onChange(isSingle ? [playerId] : [...selectedIds, playerId]);
    }
  }

  return (
    <ListCard>
      {players.map(player => (
        <PlayerRow
          key={player.id}
          player={player}
          role={isSingle ? 'radio' : 'checkbox'}
          isSelected={selectedIds.includes(player.id)}
          onPress={() => togglePlayer(player.id)}
        />
      ))}
    </ListCard>
  );
}
