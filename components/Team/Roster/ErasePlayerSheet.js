import {useErasePlayer} from '../../../services/api/players';
import {ConfirmRequestSheet} from '../../Common/ConfirmRequestSheet';

export function ErasePlayerSheet({player, ...sheetProps}) {
  const erasure = useErasePlayer(player.id);
  return (
    <ConfirmRequestSheet
      {...sheetProps}
      title={`Erase ${player.name}?`}
      message="They will appear as “Former player” in every match of this season. Their reports and comments are deleted, and their family links and shared links end. Team totals and videos do not change. This can’t be undone."
      confirmLabel="Erase name"
      isDestructive
      onConfirm={erasure.mutateAsync}
    />
  );
}
