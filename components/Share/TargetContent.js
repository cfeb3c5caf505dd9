import {View} from 'react-native';

import {useStatCard} from '../../services/api/shareLinks';
import {formatCount, formatDay} from '../Common/formatting';
import {ShareActions} from './ShareActions';
import {getLinkRequest} from './shareTargets';
import {StatCardPicture} from './StatCardPicture';
import {VideoPreview} from './VideoPreview';

const CONTENT_BY_TYPE = {match: MatchContent, reel: ReelContent, stat: StatCardContent};

/** The picture of `target` above its `ShareActions`. `overlay` is drawn over the picture. */
export function TargetContent(props) {
  const Content = CONTENT_BY_TYPE[props.target.type];
  return <Content {...props} />;
}

function ContentLayout({overlay, children, ...actionProps}) {
  return (
    <>
      <View>
        {children}
        {overlay}
      </View>
      <ShareActions key={getLinkRequest(actionProps.target).targetId} {...actionProps} />
    </>
  );
}

function MatchContent(props) {
  const {teamName, opponent, status, date, thumbnailUrl, videoUrl} = props.target.match;
  return (
    <ContentLayout fileUrl={videoUrl} {...props}>
      <VideoPreview
        imageUrl={thumbnailUrl}
        title={`${teamName} vs ${opponent}`}
        subtitle={status === 'live' ? 'Live now' : formatDay(date)}
      />
    </ContentLayout>
  );
}

function ReelContent(props) {
  const {title, clipCount, thumbnailUrl, videoUrl} = props.target.reel;
  return (
    <ContentLayout fileUrl={videoUrl} {...props}>
      <VideoPreview
        imageUrl={thumbnailUrl}
        title={title}
        subtitle={formatCount(clipCount, 'clip')}
      />
    </ContentLayout>
  );
}

function StatCardContent(props) {
  const {player, matchId} = props.target;
  const {data: card, isFetching, refetch} = useStatCard(player.id, matchId);
  return (
    <ContentLayout fileUrl={card?.imageUrl} {...props}>
      <StatCardPicture card={card} isLoading={isFetching} onRetry={refetch} />
    </ContentLayout>
  );
}
