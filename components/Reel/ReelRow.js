import {useNavigation} from '@react-navigation/native';

import {IconButton} from '../Common/IconButton';
import {ShareButton} from '../Share/ShareButton';
import {VideoRow} from '../Video/VideoRow';
import {ReelCaption} from './ReelCaption';
import {useCanEditReel} from './reelPermissions';
import {ReelThumbnail} from './ReelThumbnail';
import {useRenderAction} from './useRenderAction';

export function ReelRow({reel}) {
  const navigation = useNavigation();
  const canRetry = useCanEditReel(reel) && reel.status === 'failed';
  const {isLoading, disabled, onPress} = useRenderAction(reel);
  return (
    <VideoRow
      picture={<ReelThumbnail reel={reel} />}
      title={reel.title}
      subtitle={<ReelCaption reel={reel} />}
      trailing={
        canRetry ? (
          <IconButton
            icon="refresh"
            label={`Retry ${reel.title}`}
            disabled={disabled || isLoading}
            onPress={onPress}
          />
        ) : (
          <ShareButton target={{type: 'reel', reel}} aria-label={`Share ${reel.title}`} />
        )
      }
      onPress={() => navigation.navigate('Reel', {reelId: reel.id})}
    />
  );
}
