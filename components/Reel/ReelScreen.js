import {useNavigation} from '@react-navigation/native';
import {FlatList, StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {combineQueries} from '../../services/api/combineQueries';
import {useReel, useReelClips} from '../../services/api/reels';
import {describeClip} from '../ClipEditor/clipFormats';
import {formatCount, formatDay, formatDuration} from '../Common/formatting';
import {NavigationBar} from '../Common/NavigationBar';
import {OfflineBanner} from '../Common/OfflineBanner';
import {QueryScreen} from '../Common/QueryScreen';
import {Screen} from '../Common/Screen';
import {Text} from '../Common/Text';
import {Thumbnail} from '../Common/Thumbnail';
import {useRefreshControl} from '../Common/useRefreshControl';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {VideoRow} from '../Video/VideoRow';
import {ORIENTATIONS} from './orientations';
import {ReelAction} from './ReelAction';
import {ReelMenu} from './ReelMenu';
import {useCanEditReel} from './reelPermissions';
import {ReelPlayer} from './ReelPlayer';
import {ReelStatusNotice} from './ReelStatusNotice';
import {ReelThumbnail} from './ReelThumbnail';

export function ReelScreen({route}) {
  const {reelId} = route.params;
  const query = combineQueries({reel: useReel(reelId), clips: useReelClips(reelId)});
  return (
    <QueryScreen
      query={query}
      title="Reel"
      subject="This reel"
      skeleton={<CardsSkeleton heights={[196, 48, 64, 64, 64]} />}>
      {({reel, clips}) => <ReelDetails reel={reel} clips={clips} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

function ReelDetails({reel, clips, onRefresh}) {
  const navigation = useNavigation();
  const canEdit = useCanEditReel(reel);
  const refreshControl = useRefreshControl(onRefresh);

  function editReel() {
    const {id: reelId, teamId, playerId, title, orientation, hasTitleCard, hasMarker} = reel;
    const initialValues = {title, clips, orientation, hasTitleCard, hasMarker};
    navigation.navigate('ReelBuilder', {teamId, playerId, reelId, initialValues});
  }

  return (
    <Screen
      header={
        <NavigationBar title="Reel">
          {canEdit && <ReelMenu reel={reel} onEdit={editReel} />}
        </NavigationBar>
      }
      footer={<ReelAction reel={reel} canEdit={canEdit} onEdit={editReel} />}>
      <FlatList
        data={clips}
        renderItem={({item: clip}) => (
          <VideoRow
            picture={<Thumbnail url={clip.thumbnailUrl} />}
            title={clip.title}
            subtitle={`vs ${clip.opponent} · ${describeClip(clip)}`}
          />
        )}
        ListHeaderComponent={<ReelHeader reel={reel} />}
        refreshControl={refreshControl}
        windowSize={5}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function ReelHeader({reel}) {
  const facts = [
    formatCount(reel.clipCount, 'clip'),
    formatDuration(reel.durationSec),
    ORIENTATIONS[reel.orientation].label,
    formatDay(reel.createdAt),
  ];
  return (
    <View style={styles.header}>
      <OfflineBanner />
      {reel.videoUrl ? (
        <ReelPlayer key={reel.assetId} reel={reel} />
      ) : (
        <ReelThumbnail reel={reel} style={styles.picture} />
      )}
      <View>
        <Text role="heading" variant="stat">
          {reel.title}
        </Text>
        <Text variant="caption" color={colors.textMuted}>
          {facts.join(' · ')}
        </Text>
      </View>
      <ReelStatusNotice reel={reel} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm},
  header: {gap: spacing.lg, paddingVertical: spacing.sm},
  picture: {borderRadius: radii.card},
});
