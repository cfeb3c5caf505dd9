import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {combineQueries} from '../../services/api/combineQueries';
import {useCreatePlaylist, usePlaylists, useUpdatePlaylist} from '../../services/api/playlists';
import {useRallies} from '../../services/api/rallies';
import {clipsSchema} from '../ClipEditor/clipEditing';
import {ClipEditor} from '../ClipEditor/ClipEditor';
import {MomentGridSkeleton} from '../ClipEditor/MomentGridSkeleton';
import {FormTextField} from '../Common/FormTextField';
import {QueryScreen} from '../Common/QueryScreen';
import {createTextSchema} from '../Common/schemas';
import {useClientId} from '../Common/useClientId';
import {RallyPicker} from './RallyPicker';

const playlistSchema = z.object({
  name: createTextSchema('Give the playlist a name'),
  clips: clipsSchema,
});

/** Creates a playlist of `matchId`, or edits `playlistId`. */
export function PlaylistEditorScreen({route}) {
  const {matchId, playlistId} = route.params;
  const title = playlistId ? 'Edit playlist' : 'New playlist';
  const query = combineQueries({playlists: usePlaylists(matchId), rallies: useRallies(matchId)});
  return (
    <QueryScreen
      query={query}
      title={title}
      subject="The rallies"
      skeleton={<MomentGridSkeleton />}>
      {data => <PlaylistEditor title={title} matchId={matchId} playlistId={playlistId} {...data} />}
    </QueryScreen>
  );
}

function PlaylistEditor({title, matchId, playlistId, playlists, rallies}) {
  const navigation = useNavigation();
  const newPlaylistId = useClientId();
  const creation = useCreatePlaylist(matchId);
  const update = useUpdatePlaylist(matchId, playlistId);
  const playlist = playlists.find(({id}) => id === playlistId);
  const rallyClips = playlists.find(({kind}) => kind === 'allRallies')?.clips ?? [];
  const form = useForm({
    resolver: zodResolver(playlistSchema),
    defaultValues: {name: playlist?.name ?? '', clips: playlist?.clips ?? []},
  });

  async function savePlaylist({name, clips}) {
    const values = {name, rallyIds: clips.map(clip => clip.rallyId)};
    await (playlistId
      ? update.mutateAsync(values)
      : creation.mutateAsync({id: newPlaylistId, ...values}));
    navigation.goBack();
  }

  return (
    <ClipEditor
      title={title}
      form={form}
      pickLabel="Pick rallies"
      orderLabel="Order and save"
      submitLabel="Save playlist"
      renderPicker={gridProps => (
        <RallyPicker rallies={rallies} rallyClips={rallyClips} {...gridProps} />
      )}
      onSubmit={savePlaylist}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Serve receive to review"
        enterKeyHint="done"
      />
    </ClipEditor>
  );
}
