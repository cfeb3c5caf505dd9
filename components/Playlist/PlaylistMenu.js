import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';

import {deletePlaylist, getPlaylistsKey, useUpdatePlaylist} from '../../services/api/playlists';
import {ConfirmRequestSheet} from '../Common/ConfirmRequestSheet';
import {IconButton} from '../Common/IconButton';
import {NameSheet} from '../Common/NameSheet';
import {OptionSheet} from '../Common/OptionSheet';
import {useSheet} from '../Common/useSheet';

const OPTIONS = [
  {value: 'rename', label: 'Rename', icon: 'pencil-outline'},
  {value: 'edit', label: 'Add, remove or reorder rallies', icon: 'playlist-edit'},
  {value: 'delete', label: 'Delete playlist', icon: 'trash-can-outline', isDestructive: true},
];

export function PlaylistMenu({playlist: {id: playlistId, matchId, name}}) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const update = useUpdatePlaylist(matchId, playlistId);
  const menuSheet = useSheet();
  const nameSheet = useSheet();
  const deleteSheet = useSheet();
  const handlers = {
    rename: nameSheet.open,
    edit: () => navigation.navigate('PlaylistEditor', {matchId, playlistId}),
    delete: deleteSheet.open,
  };

  // An earlier refetch would unmount this menu under its open sheet.
  function leaveDeletedPlaylist() {
    navigation.goBack();
    queryClient.invalidateQueries({queryKey: getPlaylistsKey(matchId)});
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="Playlist options" onPress={menuSheet.open} />
      <OptionSheet
        {...menuSheet.props}
        title={name}
        options={OPTIONS}
        onSelect={value => handlers[value]()}
      />
      <NameSheet
        {...nameSheet.props}
        title="Rename playlist"
        label="Name"
        name={name}
        onSubmit={newName => update.mutateAsync({name: newName})}
      />
      <ConfirmRequestSheet
        {...deleteSheet.props}
        title="Delete this playlist?"
        message="It is removed for the whole team. Its rallies stay in the match."
        confirmLabel="Delete playlist"
        cancelLabel="Keep playlist"
        isDestructive
        onConfirm={() => deletePlaylist(playlistId)}
        onDone={leaveDeletedPlaylist}
      />
    </>
  );
}
