import {usePlayers} from '../../../services/api/players';
import {JerseyBadge} from '../../Common/JerseyBadge';
import {ListCard} from '../../Common/ListCard';
import {ListRow} from '../../Common/ListRow';
import {OptionSheet} from '../../Common/OptionSheet';
import {useSheet} from '../../Common/useSheet';
import {ErasePlayerSheet} from '../Roster/ErasePlayerSheet';

/** Lets staff erase the name of a player who has already left the roster. */
export function RemovedPlayers({teamId}) {
  const {data: players = []} = usePlayers(teamId, {includeArchived: true});
  const playerSheet = useSheet();
  const eraseSheet = useSheet();
  const removedPlayers = players.filter(player => player.isArchived);
  if (removedPlayers.length === 0) {
    return null;
  }
  return (
    <>
      <ListCard>
        <ListRow icon="eraser" title="Erase a removed player’s name" onPress={playerSheet.open} />
      </ListCard>
      <OptionSheet
        {...playerSheet.props}
        title="Removed players"
        options={removedPlayers.map(({id, name, jersey}) => ({
          value: id,
          label: name,
          leading: <JerseyBadge jersey={jersey} />,
        }))}
        onSelect={playerId => eraseSheet.openFor(removedPlayers.find(({id}) => id === playerId))}
      />
      {eraseSheet.subject && <ErasePlayerSheet {...eraseSheet.props} player={eraseSheet.subject} />}
    </>
  );
}
