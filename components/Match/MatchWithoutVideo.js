import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {UploadCard} from '../Capture/UploadCard';
import {ScrollContent} from '../Common/ScrollContent';
import {Thumbnail} from '../Common/Thumbnail';
import {StreamPoster} from '../Live/StreamPoster';
import {ProvisionalStatsLink} from '../Provisional/ProvisionalStatsLink';
import {MatchStatusPanel} from './MatchStatusPanel';

/** A match that cannot be played yet. `upload` is its entry in this phone's upload queue. */
export function MatchWithoutVideo({match, upload}) {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <View style={styles.picture}>
        {match.status === 'scheduled' && !upload ? (
          <StreamPoster status="scheduled" />
        ) : (
          <Thumbnail url={match.thumbnailUrl} style={styles.thumbnail} />
        )}
      </View>
      {upload ? (
        <UploadCard upload={upload} onCancelled={navigation.goBack} />
      ) : (
        <MatchStatusPanel match={match} />
      )}
      <ProvisionalStatsLink match={match} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  picture: {margin: -spacing.gutter, marginBottom: 0},
  thumbnail: {borderRadius: 0},
});
