import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {usePlaylists} from '../../services/api/playlists';
import {refetchActiveQueries} from '../../services/api/refetchActiveQueries';
import {useTeam} from '../../services/api/teams';
import {describeClips} from '../ClipEditor/clipFormats';
import {DividedRows} from '../Common/DividedRows';
import {QueryView} from '../Common/QueryView';
import {ScrollContent} from '../Common/ScrollContent';
import {SectionHeader} from '../Common/SectionHeader';
import {Thumbnail} from '../Common/Thumbnail';
import {MatchHighlightsCard} from '../Highlights/MatchHighlightsCard';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {VideoRow} from '../Video/VideoRow';

export function PlaylistsTab({match}) {
  const navigation = useNavigation();
  const query = usePlaylists(match.id);
  const {data: team} = useTeam(match.teamId);
  const canEdit = hasPermission(team, PERMISSIONS.editPlaylists);
  const openPlaylist = playlistId =>
    navigation.navigate('Playlist', {teamId: match.teamId, matchId: match.id, playlistId});

  return (
    <QueryView
      query={query}
      subject="The playlists"
      skeleton={<CardsSkeleton heights={[196, 64, 64, 64]} />}
      hasOfflineBanner={false}>
      {playlists => (
        <ScrollContent onRefresh={refetchActiveQueries}>
          <MatchHighlightsCard match={match} />
          <View>
            <SectionHeader
              title="Playlists"
              actionLabel="New playlist"
              onAction={
                canEdit && (() => navigation.navigate('PlaylistEditor', {matchId: match.id}))
              }
            />
            <DividedRows>
              {playlists.map(({id, kind, name, clips}) => (
                <VideoRow
                  key={id}
                  picture={<Thumbnail url={clips[0]?.thumbnailUrl} />}
                  title={name}
                  subtitle={`${kind === 'saved' ? 'Coach’s pick · ' : ''}${describeClips(clips)}`}
                  onPress={() => openPlaylist(id)}
                />
              ))}
            </DividedRows>
          </View>
        </ScrollContent>
      )}
    </QueryView>
  );
}
