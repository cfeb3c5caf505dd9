import {useIsFocused} from '@react-navigation/native';

import {useMatch} from '../../services/api/matches';
import {useMatchUpload} from '../../services/upload/useUploads';
import {NavigationBar} from '../Common/NavigationBar';
import {hasUsableData, QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {useFullscreen} from '../Video/useFullscreen';
import {MatchHeader} from './MatchHeader';
import {MatchSkeleton} from './MatchSkeleton';
import {MatchWithoutVideo} from './MatchWithoutVideo';
import {MatchWithVideo} from './MatchWithVideo';

export function MatchScreen({route}) {
  const {matchId} = route.params;
  const upload = useMatchUpload(matchId);
  const isOnlyOnDevice = Boolean(upload) && !upload.isMatchCreated;
  const matchQuery = useMatch(matchId, {enabled: !isOnlyOnDevice, subscribed: useIsFocused()});
  const fullscreen = useFullscreen();

  if (upload && (isOnlyOnDevice || !hasUsableData(matchQuery))) {
    const {opponent, teamName} = upload.match;
    return (
      <Screen isFlat header={<NavigationBar title={`vs ${opponent}`} subtitle={teamName} />}>
        <MatchWithoutVideo match={upload.match} upload={upload} />
      </Screen>
    );
  }

  const header = hasUsableData(matchQuery) ? (
    <MatchHeader match={matchQuery.data} />
  ) : (
    <NavigationBar title="Match" />
  );
  return (
    <Screen isFlat header={!fullscreen.isFullscreen && header}>
      <QueryView
        query={matchQuery}
        subject="This match"
        skeleton={<MatchSkeleton />}
        isBannerCompact
        hasOfflineBanner={!fullscreen.isFullscreen}>
        {match =>
          match.videoUrl ? (
            <MatchWithVideo key={match.videoAssetId} match={match} fullscreen={fullscreen} />
          ) : (
            <MatchWithoutVideo match={match} upload={upload} />
          )
        }
      </QueryView>
    </Screen>
  );
}
