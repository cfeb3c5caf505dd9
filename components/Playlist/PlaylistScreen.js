import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {usePlaylists} from '../../services/api/playlists';
import {useTeam} from '../../services/api/teams';
import {SequenceScreen} from '../Highlights/SequenceScreen';
import {PlaylistMenu} from './PlaylistMenu';

export function PlaylistScreen({route}) {
  const {teamId, matchId, playlistId} = route.params;
  const query = usePlaylists(matchId);
  const {data: team} = useTeam(teamId);
  const playlist = query.data?.find(({id}) => id === playlistId);
  const canEdit = playlist?.kind === 'saved' && hasPermission(team, PERMISSIONS.editPlaylists);
  return (
    <SequenceScreen
      query={query}
      teamId={teamId}
      title={playlist?.name ?? 'Playlist'}
      clips={playlist?.clips}
      emptyMessage="This playlist or its rallies have been deleted."
      menu={canEdit && <PlaylistMenu playlist={playlist} />}
    />
  );
}
