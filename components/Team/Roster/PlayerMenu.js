import {useArchivePlayer} from '../../../services/api/players';
import {ConfirmRequestSheet} from '../../Common/ConfirmRequestSheet';
import {OptionSheet} from '../../Common/OptionSheet';
import {useSheet} from '../../Common/useSheet';
import {ErasePlayerSheet} from './ErasePlayerSheet';

const OPTIONS = [
  {value: 'edit', label: 'Edit player', icon: 'pencil-outline'},
  {
    value: 'remove',
    label: 'Remove from roster',
    description: 'Past stats stay',
    icon: 'account-minus-outline',
    isDestructive: true,
  },
  {
    value: 'erase',
    label: 'Erase name',
    description: 'When the athlete or their family asks',
    icon: 'eraser',
    isDestructive: true,
  },
];

export function PlayerMenu({player, onEdit, ...sheetProps}) {
  const removeSheet = useSheet();
  const eraseSheet = useSheet();
  const archival = useArchivePlayer(player.id);
  const handlers = {edit: () => onEdit(player), remove: removeSheet.open, erase: eraseSheet.open};
  return (
    <>
      <OptionSheet
        {...sheetProps}
        title={`#${player.jersey} ${player.name}`}
        options={OPTIONS}
        onSelect={action => handlers[action]()}
      />
      <ConfirmRequestSheet
        {...removeSheet.props}
        title={`Remove ${player.name}?`}
        message={`Their stats stay in past matches, and #${player.jersey} becomes free for another player.`}
        confirmLabel="Remove player"
        isDestructive
        onConfirm={archival.mutateAsync}
      />
      <ErasePlayerSheet {...eraseSheet.props} player={player} />
    </>
  );
}
