import {useNavigation} from '@react-navigation/native';

import {useDeleteReel} from '../../services/api/reels';
import {ConfirmRequestSheet} from '../Common/ConfirmRequestSheet';
import {IconButton} from '../Common/IconButton';
import {OptionSheet} from '../Common/OptionSheet';
import {useSheet} from '../Common/useSheet';

const OPTIONS = [
  {value: 'edit', label: 'Edit reel', icon: 'pencil-outline'},
  {value: 'delete', label: 'Delete reel', icon: 'trash-can-outline', isDestructive: true},
];

export function ReelMenu({reel, onEdit}) {
  const navigation = useNavigation();
  const menuSheet = useSheet();
  const deleteSheet = useSheet();
  const deletion = useDeleteReel(reel.id);
  const handlers = {edit: onEdit, delete: deleteSheet.open};
  return (
    <>
      <IconButton icon="dots-horizontal" label="Reel options" onPress={menuSheet.open} />
      <OptionSheet
        {...menuSheet.props}
        title={reel.title}
        options={OPTIONS}
        onSelect={value => handlers[value]()}
      />
      <ConfirmRequestSheet
        {...deleteSheet.props}
        title="Delete this reel?"
        message="Its video is removed and its links stop working. The matches stay as they are."
        confirmLabel="Delete reel"
        cancelLabel="Keep reel"
        isDestructive
        onConfirm={deletion.mutateAsync}
        onDone={navigation.goBack}
      />
    </>
  );
}
